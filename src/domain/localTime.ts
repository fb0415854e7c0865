/**
 * The only module that converts between instants and wall-clock time. It uses Intl with an explicit
 * time zone, because Hermes keeps Date's local getters in the old zone after a zone change.
 */
import { memoizeByKey } from './memoizeByKey';
import type { Interval } from './noiseEvent';
import { DAY_MS, floorToUnit, HOUR_MS, MINUTE_MS } from './timeUnits';

/** A calendar date as `yyyy-MM-dd`, which sorts chronologically. */
export type LocalDate = string;

/** Every current UTC offset and offset transition is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** The returned function maps an instant, which must be a whole minute, to its UTC offset. */
function createOffsetLookup(timeZone: string): (instant: number) => number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  // Each Intl call crosses into native code on Hermes.
  return memoizeByKey((instant) => {
    const parts = formatter.formatToParts(instant);
    const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
      Number(parts.find((part) => part.type === type)?.value);
    const dateMs = Date.UTC(readPart('year'), readPart('month') - 1, readPart('day'));
    // With hour12: false, midnight is formatted as hour 24.
    return dateMs + (readPart('hour') % 24) * HOUR_MS + readPart('minute') * MINUTE_MS - instant;
  });
}

const getOffsetLookup = memoizeByKey(createOffsetLookup);

/** Costs one Intl call per UTC day, and more only on a day with an offset transition. */
function getUtcOffsetMs(instant: number, timeZone: string): number {
  const lookUpOffsetMs = getOffsetLookup(timeZone);
  const utcDayStart = floorToUnit(instant, DAY_MS);
  const dayStartOffsetMs = lookUpOffsetMs(utcDayStart);
  return dayStartOffsetMs === lookUpOffsetMs(utcDayStart + DAY_MS)
    ? dayStartOffsetMs
    : lookUpOffsetMs(floorToUnit(instant, OFFSET_STEP_MS));
}

function getWallClockMs(instant: number, timeZone: string): number {
  return instant + getUtcOffsetMs(instant, timeZone);
}

function formatIsoDate(wallClockMs: number): LocalDate {
  return new Date(wallClockMs).toISOString().slice(0, 10);
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getOffsetLookup(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDate(instant: number, timeZone: string): LocalDate {
  return formatIsoDate(getWallClockMs(instant, timeZone));
}

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function getDateRange({ startAt, endAt }: Interval, timeZone: string): DateRange {
  return { startDate: getLocalDate(startAt, timeZone), endDate: getLocalDate(endAt, timeZone) };
}

/** The local date as a count of days since 1970-01-01. */
export function getLocalDayIndex(instant: number, timeZone: string): number {
  return Math.floor(getWallClockMs(instant, timeZone) / DAY_MS);
}

export function crossesMidnight({ startAt, endAt }: Interval, timeZone: string): boolean {
  return getLocalDayIndex(endAt, timeZone) > getLocalDayIndex(startAt, timeZone);
}

/** The wall-clock time as milliseconds after 00:00. */
export function getTimeOfDayMs(instant: number, timeZone: string): number {
  const wallClockMs = getWallClockMs(instant, timeZone);
  return wallClockMs - floorToUnit(wallClockMs, DAY_MS);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

/** A repeated time resolves to its first occurrence. A skipped time moves forward by the gap. */
export function resolveInstant(date: LocalDate, timeOfDayMs: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + timeOfDayMs;
  const withPreviousOffset = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withNextOffset = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const firstOccurrence = [withPreviousOffset, withNextOffset].find(
    (instant) => getWallClockMs(instant, timeZone) === wallClockMs,
  );
  return firstOccurrence ?? withPreviousOffset;
}

export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return {
    startAt: resolveInstant(date, 0, timeZone),
    endAt: resolveInstant(addLocalDays(date, 1), 0, timeZone),
  };
}

/** Moves `instant` to `date`, keeping its time of day to the millisecond. */
export function replaceLocalDate(instant: number, date: LocalDate, timeZone: string): number {
  if (date === getLocalDate(instant, timeZone)) return instant;
  return resolveInstant(date, getTimeOfDayMs(instant, timeZone), timeZone);
}

/** Moves `instant` to the whole minute of `timeOfDayMs`, unless it already lies in that minute. */
export function replaceLocalMinute(instant: number, timeOfDayMs: number, timeZone: string): number {
  const minuteMs = floorToUnit(timeOfDayMs, MINUTE_MS);
  if (minuteMs === floorToUnit(getTimeOfDayMs(instant, timeZone), MINUTE_MS)) return instant;
  return resolveInstant(getLocalDate(instant, timeZone), minuteMs, timeZone);
}

export interface HourSegment {
  hour: number;
  durationMs: number;
}

/** Splits `interval` into consecutive segments that each lie within one local hour. */
export function splitByLocalHour({ startAt, endAt }: Interval, timeZone: string): HourSegment[] {
  const segments: HourSegment[] = [];
  let segmentStart = startAt;
  while (segmentStart < endAt) {
    const segmentEnd = Math.min(endAt, floorToUnit(segmentStart, OFFSET_STEP_MS) + OFFSET_STEP_MS);
    segments.push({
      hour: Math.floor(getTimeOfDayMs(segmentStart, timeZone) / HOUR_MS),
      durationMs: segmentEnd - segmentStart,
    });
    segmentStart = segmentEnd;
  }
  return segments;
}
