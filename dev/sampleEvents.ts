import { addLocalDays, getLocalDate, resolveInstant } from '../src/domain/localTime';
import {
  CATEGORIES,
  type Category,
  type ClosedEvent,
  type EventTimes,
  type NoiseEvent,
} from '../src/domain/noiseEvent';
import type { Language } from '../src/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/domain/timeUnits';

const SAMPLE_NOTES: Record<Language, string[]> = {
  en: [
    'Woke me up twice',
    'Heavy thuds above the bedroom, could not get back to sleep',
    'The floor was vibrating',
  ],
  ja: ['2回目が覚めた', '寝室の上でドスンという音が続き、眠れなかった', '床が振動していた'],
};

/** The daily pattern of the sample month. Slots are far enough apart that no events overlap. */
const DAILY_SLOTS: { hour: number; probability: number; maxMinutes: number; category: Category }[] =
  [
    { hour: 1.1, probability: 0.25, maxMinutes: 25, category: 'footsteps' },
    { hour: 5.7, probability: 0.1, maxMinutes: 20, category: 'other' },
    { hour: 7, probability: 0.3, maxMinutes: 10, category: 'impact' },
    { hour: 14.5, probability: 0.1, maxMinutes: 25, category: 'impact' },
    { hour: 18.4, probability: 0.2, maxMinutes: 30, category: 'footsteps' },
    { hour: 20.5, probability: 0.25, maxMinutes: 25, category: 'voices' },
    { hour: 22.1, probability: 0.4, maxMinutes: 22, category: 'footsteps' },
    { hour: 23, probability: 0.4, maxMinutes: 20, category: 'footsteps' },
    { hour: 23.6, probability: 0.2, maxMinutes: 70, category: 'bass' },
  ];

/** A Lehmer generator, so that sample data is the same on every run. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

export function buildSampleEvent<Times extends EventTimes>(
  times: Times,
  timeZone: string,
): NoiseEvent & Times {
  const { startAt } = times;
  return {
    id: `sample-${startAt}`,
    timeZone,
    category: 'footsteps',
    note: '',
    source: 'live',
    createdAt: startAt,
    updatedAt: startAt,
    ...times,
  };
}

/** A realistic month of closed events that all end by `until`. */
export function buildSampleMonth(
  until: number,
  timeZone: string,
  language: Language,
): ClosedEvent[] {
  const getRandom = createRandom(20270109);
  const lastDate = getLocalDate(until, timeZone);
  const events: ClosedEvent[] = [];
  for (let daysAgo = 0; daysAgo < 30; daysAgo += 1) {
    for (const { hour, probability, maxMinutes, category } of DAILY_SLOTS) {
      // The last two days are busier, so that the first screen of each list has rows.
      if (getRandom() > (daysAgo < 2 ? 0.6 : probability)) continue;
      const timeOfDayMs = Math.round(hour * HOUR_MS + getRandom() * 15 * MINUTE_MS);
      const startAt = resolveInstant(addLocalDays(lastDate, -daysAgo), timeOfDayMs, timeZone);
      const endAt = startAt + Math.round((0.1 + 0.9 * getRandom()) * maxMinutes * MINUTE_MS);
      const note = SAMPLE_NOTES[language][Math.floor(getRandom() * 12)] ?? '';
      const source = getRandom() < 0.1 ? 'manual' : 'live';
      events.push({ ...buildSampleEvent({ startAt, endAt }, timeZone), category, note, source });
    }
  }
  return events.filter((event) => event.endAt <= until);
}

export interface DatasetSize {
  eventCount: number;
  /** How many of them lie in the summary's window. */
  windowEventCount: number;
}

/** Non-overlapping events for benchmarks. Those before the window come at 24 a day. */
export function buildLargeDataset(
  now: number,
  timeZone: string,
  { eventCount, windowEventCount }: DatasetSize,
): ClosedEvent[] {
  const getRandom = createRandom(7919);
  const windowSlotMs = (29 * DAY_MS) / windowEventCount;
  return Array.from({ length: eventCount }, (_, index) => {
    const isInWindow = index < windowEventCount;
    const slotMs = isInWindow ? Math.min(windowSlotMs, HOUR_MS) : HOUR_MS;
    const ageMs = isInWindow
      ? HOUR_MS + (index + 1) * windowSlotMs
      : 31 * DAY_MS + (index - windowEventCount) * HOUR_MS;
    const startAt = Math.round(now - ageMs + getRandom() * slotMs * 0.4);
    const endAt = startAt + SECOND_MS + Math.round(getRandom() * slotMs * 0.5);
    return {
      ...buildSampleEvent({ startAt, endAt }, timeZone),
      category: CATEGORIES[Math.floor(getRandom() * CATEGORIES.length)] ?? 'other',
      note: SAMPLE_NOTES.en[Math.floor(getRandom() * 12)] ?? '',
    };
  });
}
