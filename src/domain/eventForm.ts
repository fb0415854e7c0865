/** The state of the event form and its transitions. */
import {
  getDurationMs,
  type Category,
  type EventFields,
  type EventTimes,
  type NoiseEvent,
} from './noiseEvent';
import { floorToUnit, MINUTE_MS, SECOND_MS, splitMinutesAndSeconds } from './timeUnits';

const DEFAULT_DURATION_MS = 5 * MINUTE_MS;

export interface DurationText {
  minutes: string;
  seconds: string;
}

type FormValues = Pick<NoiseEvent, keyof EventFields>;

export interface EventFormState extends FormValues {
  timeZone: string;
  endFollowsStart: boolean;
  /** The duration as typed; `null` while the duration is derived from the times. */
  typedDuration: DurationText | null;
}

export type EventFormAction =
  | { type: 'setStart' | 'setEnd'; instant: number }
  | { type: 'setTimes'; times: EventTimes }
  | { type: 'setDuration'; text: DurationText }
  | { type: 'setCategory'; category: Category }
  | { type: 'setNote'; note: string };

export function createNewEventForm(
  now: number,
  timeZone: string,
  category: Category,
): EventFormState {
  const endAt = floorToUnit(now, MINUTE_MS);
  const startAt = endAt - DEFAULT_DURATION_MS;
  return {
    startAt,
    endAt,
    category,
    note: '',
    timeZone,
    endFollowsStart: true,
    typedDuration: null,
  };
}

/** With `isClosing`, an open event gets a proposed end, so that saving the form closes it. */
export function createEditEventForm(
  event: NoiseEvent,
  now: number,
  isClosing: boolean,
): EventFormState {
  const { startAt, category, note, timeZone } = event;
  const proposedEndAt = isClosing ? Math.min(now, startAt + DEFAULT_DURATION_MS) : null;
  const endAt = event.endAt ?? proposedEndAt;
  return { startAt, endAt, category, note, timeZone, endFollowsStart: false, typedDuration: null };
}

/** Accepts full-width digits and surrounding spaces. Empty text is 0. */
function parseWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

function parseDurationMs(text: DurationText): number | null {
  const minutes = parseWholeNumber(text.minutes);
  const seconds = parseWholeNumber(text.seconds);
  return minutes === null || seconds === null ? null : minutes * MINUTE_MS + seconds * SECOND_MS;
}

export function hasInvalidDurationText({ typedDuration }: EventFormState): boolean {
  return typedDuration !== null && parseDurationMs(typedDuration) === null;
}

/** Empty while the end lies before the start, so that no negative duration is shown. */
export function getDurationText({ startAt, endAt, typedDuration }: EventFormState): DurationText {
  if (typedDuration) return typedDuration;
  if (endAt === null || endAt < startAt) return { minutes: '', seconds: '' };
  const { minutes, seconds } = splitMinutesAndSeconds(getDurationMs({ startAt, endAt }));
  return { minutes: String(minutes), seconds: String(seconds) };
}

export function reduceEventForm(state: EventFormState, action: EventFormAction): EventFormState {
  switch (action.type) {
    case 'setStart': {
      const endShiftMs = state.endFollowsStart ? action.instant - state.startAt : 0;
      const endAt = state.endAt === null ? null : state.endAt + endShiftMs;
      return { ...state, startAt: action.instant, endAt, typedDuration: null };
    }
    case 'setEnd':
      return { ...state, endAt: action.instant, endFollowsStart: false, typedDuration: null };
    case 'setTimes': {
      const { startAt, endAt } = action.times;
      return { ...state, startAt, endAt, typedDuration: null };
    }
    case 'setDuration': {
      const durationMs = parseDurationMs(action.text);
      const endAt = durationMs === null ? state.endAt : state.startAt + durationMs;
      return { ...state, endAt, typedDuration: action.text };
    }
    case 'setCategory':
      return { ...state, category: action.category };
    case 'setNote':
      return { ...state, note: action.note };
  }
}

/** The result never holds `endAt: null`, so applying it cannot reopen an event. */
export function getChangedFields(original: FormValues, current: FormValues): Partial<EventFields> {
  const changes: Partial<EventFields> = {};
  if (current.startAt !== original.startAt) changes.startAt = current.startAt;
  if (current.endAt !== original.endAt && current.endAt !== null) changes.endAt = current.endAt;
  if (current.category !== original.category) changes.category = current.category;
  if (current.note !== original.note) changes.note = current.note;
  return changes;
}
