import * as fc from 'fast-check';
import { NEW_YORK, parseInstant, TOKYO, VARIED_TIME_ZONES } from '../../../test/eventBuilders';
import { formatTime } from '../../i18n/timeFormat';
import {
  getDayInterval,
  getLocalDate,
  isSupportedTimeZone,
  replaceLocalDate,
  replaceLocalMinute,
  resolveInstant,
} from '../localTime';
import { getDurationMs } from '../noiseEvent';
import { HOUR_MS, MINUTE_MS } from '../timeUnits';

it('agrees with an uncached Intl conversion for any instant and zone', () => {
  const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...VARIED_TIME_ZONES), (instant, timeZone) => {
      const expectedText = new Date(instant).toLocaleString('sv-SE', { timeZone });
      expect(`${getLocalDate(instant, timeZone)} ${formatTime(instant, timeZone, 'seconds')}`).toBe(
        expectedText,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('resolves a repeated time to its first occurrence', () => {
  expect(resolveInstant('2026-11-01', 90 * MINUTE_MS, NEW_YORK)).toBe(
    parseInstant('2026-11-01T01:30-04:00'),
  );
});

it('moves a skipped time forward', () => {
  expect(resolveInstant('2026-03-08', 150 * MINUTE_MS, NEW_YORK)).toBe(
    parseInstant('2026-03-08T03:30-04:00'),
  );
});

it('gives the day on which DST ends 25 hours', () => {
  expect(getDurationMs(getDayInterval('2026-11-01', NEW_YORK))).toBe(25 * HOUR_MS);
});

it('starts a day without a midnight at 01:00', () => {
  expect(getDayInterval('2026-09-06', 'America/Santiago').startAt).toBe(
    parseInstant('2026-09-06T01:00-03:00'),
  );
});

it('zeroes the seconds of a picked time', () => {
  expect(replaceLocalMinute(parseInstant('10:00:40.123'), 11 * HOUR_MS + 40_000, TOKYO)).toBe(
    parseInstant('11:00'),
  );
});

it('keeps the instant when the same time is confirmed in the repeated DST hour', () => {
  const instant = parseInstant('2026-11-01T01:10:40.123-05:00');
  expect(replaceLocalMinute(instant, 70 * MINUTE_MS, NEW_YORK)).toBe(instant);
});

it('keeps the instant when the same date is confirmed in the repeated DST hour', () => {
  const instant = parseInstant('2026-11-01T01:10-05:00');
  expect(replaceLocalDate(instant, '2026-11-01', NEW_YORK)).toBe(instant);
});

it('keeps the milliseconds when a date is picked', () => {
  expect(replaceLocalDate(parseInstant('10:00:40.123'), '2027-01-05', TOKYO)).toBe(
    parseInstant('2027-01-05T10:00:40.123+09:00'),
  );
});

it('reports an unknown time zone as unsupported', () => {
  expect(isSupportedTimeZone('Asia/Nowhere')).toBe(false);
});
