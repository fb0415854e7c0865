import { mixed, number, object, string, ValidationError } from 'yup';
import { addLocalDays, getLocalDate, replaceLocalDate } from './localTime';
import {
  containsInterval,
  getDurationMs,
  getOccupiedInterval,
  intersectIntervals,
  MAX_EVENT_DURATION_MS,
  MAX_NOTE_LENGTH,
  MIN_EVENT_DURATION_MS,
  type EventTimes,
  type Interval,
  type NoiseEvent,
} from './noiseEvent';

/** A one-day shift that turns an end before the start into an event across midnight. */
export interface DateCorrection extends Interval {
  kind: 'endNextDay' | 'startPreviousDay';
}

interface Overlap {
  event: NoiseEvent;
  intersection: Interval;
}

export type TimeError =
  | { code: 'endBeforeStart'; correction?: DateCorrection }
  | { code: 'tooShort' | 'tooLong' | 'startInFuture' | 'endInFuture' }
  | { code: 'overlap'; overlap: Overlap };

export interface TimeContext {
  now: number;
  /** The stored times of the event under validation; `null` for a new event. */
  storedTimes: EventTimes | null;
  /** Every other event that may overlap it, including the open one. */
  otherEvents: readonly NoiseEvent[];
}

export const noteSchema = string().defined().max(MAX_NOTE_LENGTH);

export const durationSchema = number()
  .test('positive', 'endBeforeStart', (durationMs) => durationMs === undefined || durationMs > 0)
  .min(MIN_EVENT_DURATION_MS, 'tooShort')
  .max(MAX_EVENT_DURATION_MS, 'tooLong');

// Each message is a TimeError code. A field is undefined when its rule does not apply.
const timeRulesSchema = object({
  durationMs: durationSchema,
  elapsedMs: number().max(MAX_EVENT_DURATION_MS, 'tooLong'),
  startAgeMs: number().min(0, 'startInFuture'),
  endAgeMs: number().min(0, 'endInFuture'),
  overlap: mixed<Overlap>().test('absent', 'overlap', (overlap) => overlap === undefined),
});

const RANGE_ERRORS_BY_PRIORITY = [
  'endBeforeStart',
  'startInFuture',
  'endInFuture',
  'tooShort',
  'tooLong',
] as const;

function findOverlap(times: EventTimes, context: TimeContext): Overlap | undefined {
  const { now, storedTimes, otherEvents } = context;
  const interval = getOccupiedInterval(times, now);
  // Stored events can overlap after a clock correction; shortening one must stay possible.
  if (storedTimes && containsInterval(getOccupiedInterval(storedTimes, now), interval)) {
    return undefined;
  }
  for (const event of otherEvents) {
    const intersection = intersectIntervals(interval, getOccupiedInterval(event, now));
    if (intersection) return { event, intersection };
  }
  return undefined;
}

/** Returns the highest-priority rule that `times` violates, or `null` if they are valid. */
export function findTimeError(times: EventTimes, context: TimeContext): TimeError | null {
  const { startAt, endAt } = times;
  const { now, storedTimes } = context;
  const overlap = findOverlap(times, context);
  const ruleInputs = {
    durationMs: endAt === null ? undefined : getDurationMs({ startAt, endAt }),
    elapsedMs: endAt === null ? now - startAt : undefined,
    // An unchanged timestamp may lie in the future after a clock correction.
    startAgeMs: startAt === storedTimes?.startAt ? undefined : now - startAt,
    endAgeMs: endAt === null || endAt === storedTimes?.endAt ? undefined : now - endAt,
    overlap,
  };
  try {
    timeRulesSchema.validateSync(ruleInputs, { abortEarly: false, strict: true });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) {
      const code = RANGE_ERRORS_BY_PRIORITY.find((candidate) => error.errors.includes(candidate));
      if (code) return { code };
      if (overlap) return { code: 'overlap', overlap };
    }
    throw error;
  }
}

/** The corrections to try for an end before the start, in order of preference. */
export function listDateCorrections(
  { startAt, endAt }: Interval,
  timeZone: string,
): DateCorrection[] {
  const shiftDays = (instant: number, dayCount: number): number =>
    replaceLocalDate(instant, addLocalDays(getLocalDate(instant, timeZone), dayCount), timeZone);
  return [
    { kind: 'endNextDay', startAt, endAt: shiftDays(endAt, 1) },
    { kind: 'startPreviousDay', startAt: shiftDays(startAt, -1), endAt },
  ];
}
