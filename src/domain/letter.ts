import { LETTER_TEMPLATES } from '../content/letterTemplates';
import { listFigures } from '../i18n/summaryFormat';
import type { DateRange } from './localTime';
import type { Language } from './settings';
import type { Summary } from './summary';

export const LETTER_MAX_LENGTHS = { recipient: 60, building: 80, signOff: 60, body: 4000 };

export interface LetterInputs {
  recipient: string;
  building: string;
  signOff: string;
}

export interface LetterDraft {
  /** `null` follows the app's language. */
  language: Language | null;
  /** `null` is the default recipient of the letter's language. */
  recipient: string | null;
  building: string;
  signOff: string;
  /** While false, the body is generated on every view and the next three fields are unused. */
  edited: boolean;
  body: string;
  /** The generated text that the user started to edit. */
  generatedBody: string;
  generatedAt: number;
}

export const EMPTY_LETTER_DRAFT: LetterDraft = {
  language: null,
  recipient: null,
  building: '',
  signOff: '',
  edited: false,
  body: '',
  generatedBody: '',
  generatedAt: 0,
};

export interface LetterContext {
  summary: Summary;
  period: DateRange;
  appLanguage: Language;
}

/** A draft combined with the current figures: what the screen shows. */
export interface Letter extends LetterInputs {
  language: Language;
  subject: string;
  body: string;
  /** What Regenerate would produce; empty when the window has no events. */
  generatedBody: string;
  generatedAt: number;
  isOutdated: boolean;
}

export function buildLetter(
  draft: LetterDraft,
  { summary, period, appLanguage }: LetterContext,
): Letter {
  const language = draft.language ?? appLanguage;
  const template = LETTER_TEMPLATES[language];
  const recipient = draft.recipient ?? template.defaultRecipient;
  const subject = template.buildSubject(draft.building.trim());
  const paragraphs =
    summary.count === 0
      ? []
      : template.buildParagraphs({
          subject,
          recipient: recipient.trim() || template.defaultRecipient,
          building: draft.building.trim(),
          signOff: draft.signOff.trim(),
          category: summary.dominantCategory ?? 'other',
          isRepeated: summary.count > 1,
          hasNightNoise: summary.nightMs > 0,
          figures: listFigures(summary, period, language),
        });
  const generatedBody = paragraphs.filter(Boolean).join('\n\n');

  return {
    language,
    recipient,
    building: draft.building,
    signOff: draft.signOff,
    subject,
    body: draft.edited ? draft.body : generatedBody,
    generatedBody,
    generatedAt: summary.windowEnd,
    isOutdated: draft.edited && summary.count > 0 && generatedBody !== draft.generatedBody,
  };
}

/** A recipient that equals the default keeps following the letter's language. */
export function editLetterInput(
  draft: LetterDraft,
  letter: Letter,
  name: keyof LetterInputs,
  value: string,
): LetterDraft {
  const isDefault =
    name === 'recipient' && value === LETTER_TEMPLATES[letter.language].defaultRecipient;
  return { ...draft, [name]: isDefault ? null : value };
}

export function discardLetterEdits(draft: LetterDraft): LetterDraft {
  return { ...draft, edited: false, body: '', generatedBody: '', generatedAt: 0 };
}

/** The first edit fixes the letter's language and records the text that it was based on. */
export function editLetterBody(draft: LetterDraft, letter: Letter, body: string): LetterDraft {
  if (body !== '' && body === letter.generatedBody) return discardLetterEdits(draft);
  if (draft.edited) return { ...draft, body };
  const { language, generatedBody, generatedAt } = letter;
  return { ...draft, edited: true, body, language, generatedBody, generatedAt };
}
