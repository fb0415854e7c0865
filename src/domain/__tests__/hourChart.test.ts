import { computeChartAxis, computeChartLayout } from '../hourChart';
import { HOUR_MS, MINUTE_MS } from '../timeUnits';

it.each([
  [1000, 'seconds', [0, 1]],
  [10_000, 'seconds', [0, 5, 10]],
  [MINUTE_MS, 'minutes', [0, 1]],
  [20 * MINUTE_MS, 'minutes', [0, 5, 10, 15, 20]],
  [158 * MINUTE_MS, 'minutes', [0, 60, 120, 180]],
  [30 * HOUR_MS, 'minutes', [0, 500, 1000, 1500, 2000]],
])('labels the axis for a peak of %i ms in round %s', (peakMs, unit, ticks) => {
  expect(computeChartAxis([0, peakMs])).toMatchObject({ unit, ticks });
});

it('keeps a one-second bar visible beside a long one', () => {
  const { bars } = computeChartLayout([0, 1000, HOUR_MS], 300, 150);
  expect(bars.map((bar) => bar.bounds.height)).toEqual([0, 2, 120]);
});
