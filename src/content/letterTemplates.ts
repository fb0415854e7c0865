import type { Category } from '../domain/noiseEvent';
import type { Language } from '../domain/settings';

/** User-typed fields are trimmed, and empty when the user left them out. */
interface LetterFields {
  subject: string;
  recipient: string;
  building: string;
  signOff: string;
  /** `other` when no category dominates. */
  category: Category;
  isRepeated: boolean;
  hasNightNoise: boolean;
  figures: { label: string; value: string }[];
}

interface LetterTemplate {
  defaultRecipient: string;
  fileNameStem: string;
  buildSubject: (building: string) => string;
  buildParagraphs: (fields: LetterFields) => string[];
}

const ENGLISH_SOUNDS: Record<Category, string> = {
  footsteps: 'what sounds like footsteps',
  bass: 'what sounds like music or deep bass',
  voices: 'what sounds like voices',
  impact: 'what sounds like banging or knocking',
  other: 'noise',
};

const englishTemplate: LetterTemplate = {
  defaultRecipient: 'Management company',
  fileNameStem: 'noise-letter',
  buildSubject: (building) =>
    `A request about noise ${building ? `at ${building}` : 'in the building'}`,
  buildParagraphs: (fields) => [
    fields.subject,
    `To: ${fields.recipient}`,
    'Hello,',
    `I am a resident of ${fields.building || 'the building'} and would be grateful for your help. ` +
      (fields.isRepeated
        ? `From inside my home I have been hearing ${ENGLISH_SOUNDS[fields.category]}, and I have kept a record of when it happens:`
        : `From inside my home I recently heard ${ENGLISH_SOUNDS[fields.category]}, and I made a record of it:`),
    fields.figures.map(({ label, value }) => `- ${label}: ${value}`).join('\n'),
    'I understand that some sound carries in any shared building, and I cannot be sure where this comes from.',
    'Would you please consider sending a general notice to the whole building, asking all residents to be mindful of everyday noise' +
      (fields.hasNightNoise ? ', especially at night between 22:00 and 06:00?' : '?'),
    'I would also ask you not to tell other residents who raised this. Thank you for your time.',
    fields.signOff ? `Kind regards,\n${fields.signOff}` : 'Kind regards',
  ],
};

const JAPANESE_SOUNDS: Record<Category, string> = {
  footsteps: '足音のような音',
  bass: '音楽や重低音のような音',
  voices: '話し声のような音',
  impact: '物がぶつかるような音',
  other: '物音',
};

const TYPED_HONORIFIC = /御中|(様|さま|さん|殿|各位)へ?[)）]?\s*([(（].*[)）])?$/;
const PERSONAL_TITLE = /(大家|家主|オーナー|管理人|管理員|理事長|担当者?)$|担当者?[\s:：]/;

/** A person takes 様 and an organisation 御中. */
function addHonorific(recipient: string): string {
  if (TYPED_HONORIFIC.test(recipient)) return recipient;
  return PERSONAL_TITLE.test(recipient) ? `${recipient}様` : `${recipient} 御中`;
}

const japaneseTemplate: LetterTemplate = {
  defaultRecipient: '管理会社',
  fileNameStem: '生活音についてのご相談',
  buildSubject: (building) => `生活音についてのご相談${building ? `（${building}）` : ''}`,
  buildParagraphs: (fields) => [
    fields.subject,
    addHonorific(fields.recipient),
    `いつもお世話になっております。\n${fields.building || '当建物'}の居住者です。`,
    fields.isRepeated
      ? `このところ、自宅にいると${JAPANESE_SOUNDS[fields.category]}が繰り返し聞こえるため、ご相談したくご連絡いたしました。記録した内容は次のとおりです。`
      : `先日、自宅にいる際に${JAPANESE_SOUNDS[fields.category]}が聞こえたため、ご相談したくご連絡いたしました。記録した内容は次のとおりです。`,
    fields.figures.map(({ label, value }) => `・${label}：${value}`).join('\n'),
    '集合住宅ですので、ある程度の生活音はお互いさまと承知しております。また、どこから聞こえる音なのか、はっきりとは分かっておりません。',
    `そのため、特定のお部屋ではなく建物全体に向けて、${fields.hasNightNoise ? '特に夜間（22時〜翌6時）の' : ''}生活音への配慮を呼びかけるお知らせを出していただけないでしょうか。`,
    'なお、私からご相談したことは、ほかの居住者の方には伏せていただけますと幸いです。お忙しいところ恐れ入りますが、どうぞよろしくお願いいたします。',
    fields.signOff,
  ],
};

export const LETTER_TEMPLATES: Record<Language, LetterTemplate> = {
  en: englishTemplate,
  ja: japaneseTemplate,
};
