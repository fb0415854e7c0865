import { formatRelativeDate } from '../dateFormat';
import {
  formatClockDigits,
  formatDuration,
  formatHoursAndMinutes,
  formatMinutesAndSeconds,
} from '../durationFormat';
import { formatHourRange } from '../timeFormat';

it.each([
  [10_000, '10 s', '10秒'],
  [59_600, '1 min', '1分'],
  [728_000, '12 min 8 s', '12分8秒'],
  [3_599_600, '1 h', '1時間'],
  [3_929_000, '1 h 5 min', '1時間5分'],
])('formats %i ms as a duration', (durationMs, expectedEnglish, expectedJapanese) => {
  expect(formatDuration(durationMs, 'en')).toBe(expectedEnglish);
  expect(formatDuration(durationMs, 'ja')).toBe(expectedJapanese);
});

it('uses singular and plural unit names in the long style', () => {
  expect(formatDuration(62_000, 'en', 'long')).toBe('1 minute 2 seconds');
});

it('carries rounded minutes into the hours of h:mm', () => {
  expect(formatHoursAndMinutes(7_190_000)).toBe('2:00');
});

it('carries rounded seconds into the minutes of m:ss', () => {
  expect(formatMinutesAndSeconds(119_600)).toBe('2:00');
});

it('does not wrap the timer at 24 hours', () => {
  expect(formatClockDigits(90_061_000, 'seconds')).toBe('25:01:01');
});

it('ends hour 23 at 24:00', () => {
  expect(formatHourRange(23, 'en')).toBe('23:00–24:00');
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday 7 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('labels %s as "%s" on 2027-01-09', (date, expectedLabel) => {
  expect(formatRelativeDate(date, '2027-01-09', 'longWeekday', 'en')).toBe(expectedLabel);
});
