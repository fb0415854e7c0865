import type { Language } from '../domain/settings';
import {
  HOUR_MS,
  MINUTE_MS,
  roundToUnit,
  SECOND_MS,
  splitMinutesAndSeconds,
} from '../domain/timeUnits';
import { getTranslator } from '.';

export type Precision = 'minutes' | 'seconds';

/** `short` is `5 min`; `long` is `5 minutes`. */
type UnitStyle = 'short' | 'long';

const UNITS = ['hours', 'minutes', 'seconds'] as const;

function splitDuration(durationMs: number): Record<(typeof UNITS)[number], number> {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `hh:mm` or `hh:mm:ss`, truncated as on a clock. The hours may exceed 23. */
export function formatClockDigits(durationMs: number, precision: Precision): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const fields = precision === 'seconds' ? [hours, minutes, seconds] : [hours, minutes];
  return fields.map(padTwoDigits).join(':');
}

/** `h:mm`, to the nearest minute. */
export function formatHoursAndMinutes(durationMs: number): string {
  const { hours, minutes } = splitDuration(roundToUnit(durationMs, MINUTE_MS));
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** `m:ss`, to the nearest second. */
export function formatMinutesAndSeconds(durationMs: number): string {
  const { minutes, seconds } = splitMinutesAndSeconds(durationMs);
  return `${minutes}:${padTwoDigits(seconds)}`;
}

/** Every non-zero unit, to the nearest second: `1 h 5 min 8 s`. */
export function formatExactDuration(
  durationMs: number,
  language: Language,
  style: UnitStyle = 'short',
): string {
  const t = getTranslator(language);
  const counts = splitDuration(roundToUnit(durationMs, SECOND_MS));
  const nonZeroUnits = UNITS.filter((unit) => counts[unit] > 0);
  if (nonZeroUnits.length === 0) return t(`duration.${style}.seconds`, { count: 0 });
  return nonZeroUnits
    .map((unit) => t(`duration.${style}.${unit}`, { count: counts[unit] }))
    .join(t('duration.unitSeparator'));
}

/** To the nearest second under one hour, otherwise to the nearest minute. */
export function formatDuration(
  durationMs: number,
  language: Language,
  style: UnitStyle = 'short',
): string {
  const unitMs = durationMs < HOUR_MS ? SECOND_MS : MINUTE_MS;
  return formatExactDuration(roundToUnit(durationMs, unitMs), language, style);
}

/** To the nearest second under one minute, otherwise to the nearest minute. */
export function formatCoarseDuration(durationMs: number, language: Language): string {
  const unitMs = durationMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  return formatExactDuration(roundToUnit(durationMs, unitMs), language);
}
