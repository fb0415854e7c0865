const UNIT_ID = String.raw`(?:[A-Z]-?)?\d{1,4}(?:-?[A-Z])?`;
const UNIT_WORD = String.raw`(?:room|rm|apt|apartment|unit|flat|suite)s?\.? ?(?:no\.?|number|#)? ?`;

const QUANTITY_WORD = String.raw`(?:time|day|night|week|month|year|hour|min|minute|second)s?|[ap]\.?m|dB`;
// May is left out because it is also a verb: "Room 301 may be the source".
const MONTH_NAME =
  'jan|january|feb|february|mar|march|apr|april|jun|june|jul|july|aug|august|' +
  'sep|september|oct|october|nov|november|dec|december';

/** Rejects a number that is a time, a date or a quantity, as in "in my room 3 times". */
const NON_UNIT_SUFFIX = String.raw`(?![:./,]\d|-\d\d-|[%年月日時分秒回件]|(?: ?(?:[-–]|or|to) ?\d+)? ?(?:${QUANTITY_WORD}|${MONTH_NAME})\b)`;

const UNIT_NUMBER_FORMS = [
  // 301号室, B号室, 三〇一号室
  String.raw`(?:${UNIT_ID}|[A-Z]|[〇一二三四五六七八九十百千]+) ?号室`,
  // 301号, 301さん, 301の部屋; not a block (101号棟), a road (国道246号) or a phone number
  String.raw`(?<!\d|\d{3}-|[国県]道)\d{3,4} ?(?:号(?![棟館線])|室|さん|の(?:お?部屋|お宅|方|人|住[人民]|入居者|居住者)|にお住まい|(?=から(?!\d)))`,
  // 上の階の301, A棟301
  String.raw`(?<=(?:[上隣階]|(?<!以)下)の|棟 ?)\d{3,4}\b${NON_UNIT_SUFFIX}`,
  // 部屋番号301, ルーム301; not ワンルーム6畳
  String.raw`(?:部屋番号|(?<![ァ-ー])ルーム)[は:]? ?${UNIT_ID}`,
  // Room 301, Apt. 4B, No. 301
  String.raw`\b(?:${UNIT_WORD}|no\. ?)${UNIT_ID}\b${NON_UNIT_SUFFIX}`,
  // the people in 301
  String.raw`(?<=(?:people|family|neighbou?rs?|tenants?|residents?) in )${UNIT_ID}\b${NON_UNIT_SUFFIX}`,
  // #301; not the police advice line #9110
  String.raw`# ?(?!9110)${UNIT_ID}\b`,
];

const UNIT_NUMBER = new RegExp(UNIT_NUMBER_FORMS.join('|'), 'i');

/** Returns the first text that looks like a unit number, in half-width characters. */
export function findUnitNumber(text: string): string | null {
  const normalizedText = text.normalize('NFKC').replace(/[ \t]+/g, ' ');
  return UNIT_NUMBER.exec(normalizedText)?.[0] ?? null;
}
