/** The geometry of the 24-bar chart, shared by the Summary screen and the PDF report. */
import { isNightHour, NIGHT_END_HOUR, NIGHT_START_HOUR } from './night';
import { HOURS_PER_DAY, MINUTE_MS, SECOND_MS } from './timeUnits';

const MAX_TICK_INTERVAL_COUNT = 4;
const CLOCK_STEPS = [1, 2, 5, 10, 15, 30, 60];
const LABELLED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21, 23];
const AXIS_DIGIT_WIDTH = 8;
const AXIS_LABEL_GAP = 6;
const HOUR_LABEL_HEIGHT = 20;
const TOP_PADDING = 10;
/** Room for the label of hour 23, which is wider than its column. */
const RIGHT_PADDING = 4;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 2;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Label {
  value: number;
  x: number;
  y: number;
}

interface ChartAxis {
  unit: 'seconds' | 'minutes';
  ticks: number[];
  maxMs: number;
}

interface ChartLayout {
  plot: Rectangle;
  columnWidth: number;
  nightBands: Rectangle[];
  bars: { hour: number; isNight: boolean; bounds: Rectangle }[];
  /** `x` is the label's right edge and `y` its grid line. */
  axisLabels: Label[];
  /** `x` is the label's centre and `y` its baseline. */
  hourLabels: Label[];
}

/** Divisors of an hour up to 60, then 1, 2 or 5 times a power of ten. */
function selectTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = [...CLOCK_STEPS, magnitude, 2 * magnitude, 5 * magnitude];
  return steps.find((step) => step >= minStep) ?? 10 * magnitude;
}

export function computeChartAxis(hourMs: readonly number[]): ChartAxis {
  const peakMs = Math.max(SECOND_MS, ...hourMs);
  const unit = peakMs < MINUTE_MS ? 'seconds' : 'minutes';
  const unitMs = unit === 'seconds' ? SECOND_MS : MINUTE_MS;
  const step = selectTickStep(peakMs / unitMs / MAX_TICK_INTERVAL_COUNT);
  const intervalCount = Math.ceil(peakMs / unitMs / step);
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
  return { unit, ticks, maxMs: intervalCount * step * unitMs };
}

export function computeChartLayout(
  hourMs: readonly number[],
  width: number,
  height: number,
): ChartLayout {
  const { ticks, maxMs } = computeChartAxis(hourMs);
  const axisWidth = String(Math.max(...ticks)).length * AXIS_DIGIT_WIDTH + AXIS_LABEL_GAP;
  const plot = {
    x: axisWidth,
    y: 0,
    width: width - axisWidth - RIGHT_PADDING,
    height: height - HOUR_LABEL_HEIGHT,
  };
  const columnWidth = plot.width / HOURS_PER_DAY;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const maxBarHeight = plot.height - TOP_PADDING;
  const getX = (hour: number): number => plot.x + hour * columnWidth;
  const getBand = (startHour: number, endHour: number): Rectangle => ({
    ...plot,
    x: getX(startHour),
    width: (endHour - startHour) * columnWidth,
  });

  return {
    plot,
    columnWidth,
    nightBands: [getBand(0, NIGHT_END_HOUR), getBand(NIGHT_START_HOUR, HOURS_PER_DAY)],
    bars: hourMs.map((durationMs, hour) => {
      const barHeight =
        durationMs === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (durationMs / maxMs) * maxBarHeight);
      const x = getX(hour + 0.5) - barWidth / 2;
      return {
        hour,
        isNight: isNightHour(hour),
        bounds: { x, y: plot.height - barHeight, width: barWidth, height: barHeight },
      };
    }),
    axisLabels: ticks.map((value, index) => ({
      value,
      x: plot.x - AXIS_LABEL_GAP,
      y: plot.height - (index / (ticks.length - 1)) * maxBarHeight,
    })),
    hourLabels: LABELLED_HOURS.map((hour) => ({ value: hour, x: getX(hour + 0.5), y: height - 3 })),
  };
}
