import type { IconName } from '../../components/Icon';
import type { Language } from '../../domain/settings';
import { en } from './en';
import { ja } from './ja';
import type { ArticleId, ArticleText, ContactId, ContactText, GuideText } from './types';

export type { ArticleId };

export const EMERGENCY_NUMBER = '110';

const PHONE_NUMBERS: Record<ContactId, string> = {
  legalSupport: '0570-078374',
  multilingualLegalSupport: '0570-078377',
  policeAdvice: '#9110',
  childGuidance: '189',
};

const GUIDE_TEXTS: Record<Language, GuideText> = { en, ja };

type GuideSection = 'route' | 'cases' | 'avoid';

interface ArticleMetadata {
  section: GuideSection;
  /** The step number, for the help route. */
  icon: IconName | number;
  /** The screen that the article's main button opens. */
  targetScreen: 'Record' | 'Letter' | 'Report';
  contactIds?: ContactId[];
  nextStepId?: ArticleId;
}

/** In display order. */
const ARTICLES: Record<ArticleId, ArticleMetadata> = {
  keepRecord: { section: 'route', icon: 1, targetScreen: 'Record', nextStepId: 'notifyManagement' },
  notifyManagement: { section: 'route', icon: 2, targetScreen: 'Letter', nextStepId: 'mediation' },
  mediation: { section: 'route', icon: 3, targetScreen: 'Report', nextStepId: 'legalAdvice' },
  legalAdvice: {
    section: 'route',
    icon: 4,
    targetScreen: 'Report',
    contactIds: ['legalSupport', 'multilingualLegalSupport'],
  },
  footsteps: { section: 'cases', icon: 'footsteps-outline', targetScreen: 'Record' },
  bass: { section: 'cases', icon: 'musical-notes-outline', targetScreen: 'Record' },
  voices: {
    section: 'cases',
    icon: 'chatbubbles-outline',
    targetScreen: 'Record',
    contactIds: ['childGuidance', 'policeAdvice'],
  },
  pets: { section: 'cases', icon: 'paw-outline', targetScreen: 'Letter' },
  confronting: {
    section: 'avoid',
    icon: 'hand-left-outline',
    targetScreen: 'Letter',
    contactIds: ['policeAdvice'],
  },
  bangingBack: { section: 'avoid', icon: 'hammer-outline', targetScreen: 'Record' },
  doorNotes: { section: 'avoid', icon: 'reader-outline', targetScreen: 'Letter' },
  postingOnline: { section: 'avoid', icon: 'globe-outline', targetScreen: 'Record' },
};

const ARTICLE_IDS = Object.keys(ARTICLES) as ArticleId[];

export interface Contact extends ContactText {
  phoneNumber: string;
}

export interface GuideArticle extends ArticleText, Omit<ArticleMetadata, 'contactIds'> {
  id: ArticleId;
  contacts: Contact[];
}

export function getArticle(id: ArticleId, language: Language): GuideArticle {
  const { articles, contacts } = GUIDE_TEXTS[language];
  const { contactIds = [], ...metadata } = ARTICLES[id];
  return {
    id,
    ...metadata,
    ...articles[id],
    contacts: contactIds.map((contactId) => ({
      ...contacts[contactId],
      phoneNumber: PHONE_NUMBERS[contactId],
    })),
  };
}

export function listArticles(section: GuideSection, language: Language): GuideArticle[] {
  return ARTICLE_IDS.filter((id) => ARTICLES[id].section === section).map((id) =>
    getArticle(id, language),
  );
}
