import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { buildEvent, parseInstant, VARIED_TIME_ZONES } from '../../../test/eventBuilders';
import vectors from '../../../test/fixtures/summary-vectors.json';
import { CATEGORIES, MAX_EVENT_DURATION_MS } from '../noiseEvent';
import { computeSummary } from '../summary';
import { DAY_MS, HOUR_MS } from '../timeUnits';

describe('reference vectors', () => {
  it.each(vectors)('$name', ({ events, now, expected }) => {
    const summaryEvents = events.map((event) => ({ ...event, category: 'other' as const }));
    expect(computeSummary(summaryEvents, now)).toMatchObject(expected);
  });

  // Jest cannot change the time zone of its own process.
  it.each(['America/New_York', 'Pacific/Chatham'])(
    'match in a process whose zone is %s',
    (timeZone) => {
      const script = `
      const { computeSummary } = require('./src/domain/summary');
      const vectors = require('./test/fixtures/summary-vectors.json');
      JSON.stringify(vectors.map(({ events, now }) => computeSummary(events, now)));`;

      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      });

      expect(JSON.parse(output)).toMatchObject(vectors.map((vector) => vector.expected));
    },
  );
});

describe('for any events in any zone', () => {
  // The window holds the DST transitions of Lord Howe, London and New York.
  const now = parseInstant('2026-11-02T00:00Z');
  const eventArbitrary = fc
    .record({
      startAt: fc.integer({ min: now - 32 * DAY_MS, max: now + DAY_MS }),
      durationMs: fc.oneof(
        fc.constant(HOUR_MS),
        fc.integer({ min: 1000, max: MAX_EVENT_DURATION_MS }),
      ),
      timeZone: fc.constantFrom(...VARIED_TIME_ZONES),
      category: fc.constantFrom(...CATEGORIES),
    })
    .map((event) => ({ ...event, endAt: event.startAt + event.durationMs }));
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 30 });

  it('has hour buckets that sum to the total', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        const { hourMs, totalMs } = computeSummary(events, now);
        expect(hourMs.reduce((sumMs, bucketMs) => sumMs + bucketMs)).toBe(totalMs);
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it('does not depend on the order of the events', () => {
    const permutationPairs = eventsArbitrary.chain((events) =>
      fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
    );
    fc.assert(
      fc.property(permutationPairs, ([events, shuffledEvents]) => {
        expect(computeSummary(shuffledEvents, now)).toEqual(computeSummary(events, now));
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

it('names the category with over half of the total as dominant', () => {
  const events = [buildEvent('08:00', '08:11', { category: 'bass' }), buildEvent('09:00', '09:10')];
  expect(computeSummary(events, parseInstant('12:00')).dominantCategory).toBe('bass');
});

it('has no dominant category at exactly half of the total', () => {
  const events = [buildEvent('08:00', '08:10', { category: 'bass' }), buildEvent('09:00', '09:10')];
  expect(computeSummary(events, parseInstant('12:00')).dominantCategory).toBeNull();
});
