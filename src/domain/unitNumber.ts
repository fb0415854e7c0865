const UNIT_ID = String.raw`(?:[A-Z]-?)?\d{1,4}(?:-?[A-Z])?`;
const UNIT_WORD = String.raw`(?:room|rm|apt|apartment|unit|flat|suite)s?\.? ?(?:no\.?|number|#)? ?`;

/** What follows a number that is a time, a date or a quantity, as in "in my room 3 times". */
const NON_UNIT_SUFFIX = String.raw`(?![:./,]\d|-\d\d-|[%年月日時分秒回件]| ?(?:times?|days?|nights?|weeks?|months?|years?|hours?|min(?:ute)?s?|seconds?|[ap]\.?m|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|june?|july?|aug(?:ust)?|sep(?:tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b)`;

const UNIT_NUMBER_FORMS = [
  // 301号室, B号室, 三〇一号室
  String.raw`(?:${UNIT_ID}|[A-Z]|[〇一二三四五六七八九十百千]+) ?号室`,
  // 301号, 301室, 301の部屋; not a block (101号棟) or a road (246号線)
  String.raw`\d{3,4} ?(?:号(?![棟館線])|室|の(?:部屋|お部屋|方|人|住人))`,
  // 部屋番号301
  String.raw`(?:部屋番号|ルーム)[は:]? ?${UNIT_ID}`,
  // Room 301, Apt. 4B, No. 301
  String.raw`\b(?:${UNIT_WORD}|no\. ?)${UNIT_ID}\b${NON_UNIT_SUFFIX}`,
  // #301; not the police advice line #9110
  String.raw`# ?(?!9110)${UNIT_ID}\b`,
];

const UNIT_NUMBER = new RegExp(UNIT_NUMBER_FORMS.join('|'), 'i');

/** Returns the first text that looks like a unit number, in half-width characters. */
export function findUnitNumber(text: string): string | null {
  const normalizedText = text.normalize('NFKC').replace(/[ \t]+/g, ' ');
  return UNIT_NUMBER.exec(normalizedText)?.[0] ?? null;
}
