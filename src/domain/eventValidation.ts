import { mixed, number, object, string, ValidationError } from 'yup';
import { addLocalDays, getLocalDate, replaceLocalDate, type LocalDate } from './localTime';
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

const DAY_SHIFTS = {
  endNextDay: { startDays: 0, endDays: 1 },
  endPreviousDay: { startDays: 0, endDays: -1 },
  startPreviousDay: { startDays: -1, endDays: 0 },
  bothPreviousDay: { startDays: -1, endDays: -1 },
};

/** The times after a one-day shift, for a time that was picked on the wrong side of midnight. */
export interface DateCorrection extends EventTimes {
  kind: keyof typeof DAY_SHIFTS;
  /** The new date of the start, or of the end if only that moved. */
  date: LocalDate;
}

interface Overlap {
  event: NoiseEvent;
  intersection: Interval;
}

export type TimeError =
  | { code: 'endBeforeStart' | 'tooShort' | 'tooLong' | 'startInFuture' | 'endInFuture' }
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

/** In order of preference. */
const CORRECTION_KINDS: Partial<Record<TimeError['code'], DateCorrection['kind'][]>> = {
  endBeforeStart: ['endNextDay', 'startPreviousDay'],
  startInFuture: ['startPreviousDay', 'bothPreviousDay'],
  endInFuture: ['endPreviousDay'],
  tooLong: ['endPreviousDay'],
};

/** The candidate corrections for `error`, which the caller must still validate. */
export function listDateCorrections(event: NoiseEvent, error: TimeError): DateCorrection[] {
  const { timeZone } = event;
  const shiftDays = (instant: number, dayCount: number): number =>
    replaceLocalDate(instant, addLocalDays(getLocalDate(instant, timeZone), dayCount), timeZone);
  return (CORRECTION_KINDS[error.code] ?? []).map((kind) => {
    const { startDays, endDays } = DAY_SHIFTS[kind];
    const startAt = shiftDays(event.startAt, startDays);
    const endAt = event.endAt === null ? null : shiftDays(event.endAt, endDays);
    const movedInstant = startDays === 0 && endAt !== null ? endAt : startAt;
    return { kind, startAt, endAt, date: getLocalDate(movedInstant, timeZone) };
  });
}
