export type ArticleId =
  | 'keepRecord'
  | 'notifyManagement'
  | 'mediation'
  | 'legalAdvice'
  | 'footsteps'
  | 'bass'
  | 'voices'
  | 'pets'
  | 'confronting'
  | 'bangingBack'
  | 'doorNotes'
  | 'postingOnline';

export type ContactId =
  'legalSupport' | 'multilingualLegalSupport' | 'policeAdvice' | 'childGuidance';

export interface ArticleText {
  title: string;
  subtitle: string;
  lead: string;
  points: string[];
  /** What to do next, or instead. */
  advice: string;
}

export interface ContactText {
  name: string;
  detail: string;
}

/** Every language supplies every article and every contact. */
export interface GuideText {
  articles: Record<ArticleId, ArticleText>;
  contacts: Record<ContactId, ContactText>;
}
