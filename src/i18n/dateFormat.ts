import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, type DateRange, type LocalDate } from '../domain/localTime';
import type { Language } from '../domain/settings';
import { getTranslator } from '.';

const DATE_LOCALES = { en: enGB, ja };

const DATE_PATTERNS = {
  short: { en: 'd MMM', ja: 'M月d日' },
  shortWithYear: { en: 'd MMM yyyy', ja: 'yyyy/M/d' },
  long: { en: 'd MMMM', ja: 'M月d日' },
  longWithYear: { en: 'd MMMM yyyy', ja: 'yyyy年M月d日' },
  shortWeekday: { en: 'EEE d MMM', ja: 'M月d日(EEE)' },
  shortWeekdayWithYear: { en: 'EEE d MMM yyyy', ja: 'yyyy/M/d(EEE)' },
  longWeekday: { en: 'EEEE d MMMM', ja: 'M月d日（EEE）' },
  longWeekdayWithYear: { en: 'EEEE d MMMM yyyy', ja: 'yyyy年M月d日（EEE）' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;
type YearlessDateStyle = Exclude<DateStyle, `${string}WithYear`>;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

export function formatDateRange(
  { startDate, endDate }: DateRange,
  style: DateStyle,
  language: Language,
): string {
  return getTranslator(language)('format.dateRange', {
    start: formatDate(startDate, style, language),
    end: formatDate(endDate, style, language),
  });
}

/** Adds the year when it differs from the year of `today`. */
export function formatDateWithOptionalYear(
  date: LocalDate,
  today: LocalDate,
  style: YearlessDateStyle,
  language: Language,
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? style : `${style}WithYear`, language);
}

/** `Today`, `Yesterday`, or the date in `style`. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  style: YearlessDateStyle,
  language: Language,
): string {
  const t = getTranslator(language);
  if (date === today) return t('common.today');
  if (date === addLocalDays(today, -1)) return t('common.yesterday');
  return formatDateWithOptionalYear(date, today, style, language);
}
