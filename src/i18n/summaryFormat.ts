import type { DateRange } from '../domain/localTime';
import type { Language } from '../domain/settings';
import type { Summary } from '../domain/summary';
import { formatDate, formatDateRange, type DateStyle } from './dateFormat';
import { formatDuration } from './durationFormat';
import { formatHourRange } from './timeFormat';
import { getTranslator } from '.';

export function formatNightShare({ nightPct }: Summary): string {
  return `${nightPct.toFixed(1)}%`;
}

export function formatPeakHour({ peakHour }: Summary, language: Language): string {
  return peakHour === null ? '' : formatHourRange(peakHour, language);
}

export function formatLongestDate(
  { longestDate }: Summary,
  style: DateStyle,
  language: Language,
): string {
  return longestDate === null ? '' : formatDate(longestDate, style, language);
}

interface Figure {
  label: string;
  value: string;
}

/** The period and the six figures in words, as the letter and the report list them. */
export function listFigures(summary: Summary, period: DateRange, language: Language): Figure[] {
  const t = getTranslator(language);
  const formatLongDuration = (durationMs: number): string =>
    formatDuration(durationMs, language, 'long');
  return [
    {
      label: t('figures.period'),
      value: formatDateRange(period, 'longWithYear', language),
    },
    {
      label: t('figures.count'),
      value: t('figures.countValue', { eventCount: summary.count, count: summary.eventDayCount }),
    },
    { label: t('figures.total'), value: formatLongDuration(summary.totalMs) },
    { label: t('figures.average'), value: formatLongDuration(summary.avgMs) },
    {
      label: t('figures.longest'),
      value: t('format.withDetail', {
        text: formatLongDuration(summary.longestMs),
        detail: formatLongestDate(summary, 'long', language),
      }),
    },
    { label: t('figures.nightShare'), value: formatNightShare(summary) },
    { label: t('figures.peakHour'), value: formatPeakHour(summary, language) },
  ];
}
