import { getLocalDate, getLocalDayIndex, splitByLocalHour, type LocalDate } from './localTime';
import { isNightHour } from './night';
import {
  CATEGORIES,
  getDurationMs,
  intersectIntervals,
  type Category,
  type Interval,
  type NoiseEvent,
} from './noiseEvent';
import { DAY_MS, HOURS_PER_DAY } from './timeUnits';

const SUMMARY_WINDOW_MS = 30 * DAY_MS;

export type SummaryEvent = Pick<NoiseEvent, 'startAt' | 'endAt' | 'timeZone' | 'category'>;

export interface Summary {
  windowStart: number;
  windowEnd: number;
  count: number;
  /** The number of local dates on which a counted event starts. */
  eventDayCount: number;
  totalMs: number;
  avgMs: number;
  longestMs: number;
  longestAt: number | null;
  /** The date of `longestAt` in that event's own time zone. */
  longestDate: LocalDate | null;
  nightMs: number;
  /** 0 to 100, with one decimal. */
  nightPct: number;
  hourMs: number[];
  peakHour: number | null;
  /** The category with more than half of `totalMs`. */
  dominantCategory: Category | null;
}

export function getSummaryWindow(now: number): Interval {
  return { startAt: now - SUMMARY_WINDOW_MS, endAt: now };
}

/** A tie goes to the later interval. */
function isLonger(candidate: Interval, longest: Interval): boolean {
  const differenceMs = getDurationMs(candidate) - getDurationMs(longest);
  return differenceMs > 0 || (differenceMs === 0 && candidate.startAt > longest.startAt);
}

/** Summarises the closed events in any order, each clipped to the range from `windowStart` to `now`. */
export function computeSummary(
  events: readonly SummaryEvent[],
  now: number,
  windowStart = getSummaryWindow(now).startAt,
): Summary {
  const windowInterval = { startAt: windowStart, endAt: now };
  const hourMs = new Array<number>(HOURS_PER_DAY).fill(0);
  const categoryMs = new Map<Category, number>();
  const dayIndexes = new Set<number>();
  let count = 0;
  let totalMs = 0;
  let longest: (Interval & { timeZone: string }) | null = null;

  for (const { startAt, endAt, timeZone, category } of events) {
    const clipped = endAt === null ? null : intersectIntervals({ startAt, endAt }, windowInterval);
    if (!clipped) continue;

    const durationMs = getDurationMs(clipped);
    count += 1;
    totalMs += durationMs;
    categoryMs.set(category, (categoryMs.get(category) ?? 0) + durationMs);
    dayIndexes.add(getLocalDayIndex(clipped.startAt, timeZone));
    if (!longest || isLonger(clipped, longest)) longest = { ...clipped, timeZone };
    for (const segment of splitByLocalHour(clipped, timeZone)) {
      hourMs[segment.hour] = (hourMs[segment.hour] ?? 0) + segment.durationMs;
    }
  }

  const nightMs = hourMs.reduce(
    (sumMs, bucketMs, hour) => (isNightHour(hour) ? sumMs + bucketMs : sumMs),
    0,
  );
  return {
    windowStart,
    windowEnd: now,
    count,
    eventDayCount: dayIndexes.size,
    totalMs,
    avgMs: count === 0 ? 0 : Math.round(totalMs / count),
    longestMs: longest ? getDurationMs(longest) : 0,
    longestAt: longest && longest.startAt,
    longestDate: longest && getLocalDate(longest.startAt, longest.timeZone),
    nightMs,
    nightPct: count === 0 ? 0 : Math.round((nightMs * 1000) / totalMs) / 10,
    hourMs,
    peakHour: count === 0 ? null : hourMs.indexOf(Math.max(...hourMs)),
    dominantCategory:
      CATEGORIES.find((category) => (categoryMs.get(category) ?? 0) > totalMs / 2) ?? null,
  };
}
