import { getTimeOfDayMs } from '../domain/localTime';
import { getDurationMs, type ClosedEvent, type Interval } from '../domain/noiseEvent';
import type { Language } from '../domain/settings';
import { HOUR_MS, MINUTE_MS } from '../domain/timeUnits';
import { formatClockDigits, type Precision } from './durationFormat';
import { getTranslator } from '.';

/** An interval of under a minute can be invisible in hh:mm. */
export function selectPrecision(interval: Interval): Precision {
  return getDurationMs(interval) < MINUTE_MS ? 'seconds' : 'minutes';
}

export function formatTime(
  instant: number,
  timeZone: string,
  precision: Precision = 'minutes',
): string {
  return formatClockDigits(getTimeOfDayMs(instant, timeZone), precision);
}

/** `23:41–23:53`, in the event's own time zone. */
export function formatTimeRange(
  { startAt, endAt, timeZone }: ClosedEvent,
  language: Language,
  precision: Precision = 'minutes',
): string {
  return getTranslator(language)('format.timeRange', {
    start: formatTime(startAt, timeZone, precision),
    end: formatTime(endAt, timeZone, precision),
  });
}

/** `23:00–24:00` for hour 23. */
export function formatHourRange(hour: number, language: Language): string {
  return getTranslator(language)('format.timeRange', {
    start: formatClockDigits(hour * HOUR_MS, 'minutes'),
    end: formatClockDigits((hour + 1) * HOUR_MS, 'minutes'),
  });
}
