import { addLocalDays, getLocalDate, type LocalDate } from '../domain/localTime';
import {
  isClosedEvent,
  sumDurationsMs,
  type ClosedEvent,
  type NoiseEvent,
} from '../domain/noiseEvent';
import type { Language } from '../domain/settings';
import { formatDate, formatDateWithOptionalYear } from './dateFormat';
import { formatCoarseDuration, type Precision } from './durationFormat';
import { formatTime, formatTimeRange, selectPrecision } from './timeFormat';
import { getTranslator } from '.';

/** `9 Jan, 22:14–22:32`, or `9 Jan, from 22:14` for an open event. */
export function formatEventDateAndTime(
  event: NoiseEvent,
  language: Language,
  precision: Precision = isClosedEvent(event) ? selectPrecision(event) : 'minutes',
): string {
  const t = getTranslator(language);
  const date = formatDate(getLocalDate(event.startAt, event.timeZone), 'short', language);
  const time = isClosedEvent(event)
    ? formatTimeRange(event, language, precision)
    : t('format.openTimeRange', { start: formatTime(event.startAt, event.timeZone, precision) });
  return t('format.dateAndTime', { date, time });
}

/** `Started at 23:41`, with the date if it is not `today`. */
export function formatEventStart(event: NoiseEvent, today: LocalDate, language: Language): string {
  const t = getTranslator(language);
  const startDate = getLocalDate(event.startAt, event.timeZone);
  const time = formatTime(event.startAt, event.timeZone);
  if (startDate === today) return t('record.startedToday', { time });
  if (startDate === addLocalDays(today, -1)) return t('record.startedYesterday', { time });
  const date = formatDateWithOptionalYear(startDate, today, 'short', language);
  return t('record.startedOnDate', { date, time });
}

/** `2 events · 26 min`. */
export function formatCountAndTotal(events: readonly ClosedEvent[], language: Language): string {
  const t = getTranslator(language);
  return [
    t('common.eventCount', { count: events.length }),
    formatCoarseDuration(sumDurationsMs(events), language),
  ].join(t('format.separator'));
}
