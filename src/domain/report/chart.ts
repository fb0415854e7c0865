import { computeChartLayout, type Rectangle } from '../hourChart';

const CHART_WIDTH = 620;
const CHART_HEIGHT = 170;

function renderRectangle({ x, y, width, height }: Rectangle, paintAttributes: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${paintAttributes}/>`;
}

/** Night bars are solid and day bars are outlined, so that they differ without colour. */
export function renderReportChart(hourMs: readonly number[]): string {
  const { plot, nightBands, axisLabels, bars, hourLabels } = computeChartLayout(
    hourMs,
    CHART_WIDTH,
    CHART_HEIGHT,
  );
  const elements = [
    ...nightBands.map((band) => renderRectangle(band, 'fill="#e8e8e8"')),
    ...axisLabels.map(
      ({ value, x, y }) =>
        `<path d="M${plot.x} ${y}h${plot.width}" stroke="#999" stroke-width="0.5"/>` +
        `<text x="${x}" y="${y}" dy="4" text-anchor="end">${value}</text>`,
    ),
    ...bars.map(({ bounds, isNight }) =>
      renderRectangle(bounds, `fill="${isNight ? '#000' : '#fff'}" stroke="#000"`),
    ),
    ...hourLabels.map(
      ({ value, x, y }) => `<text x="${x}" y="${y}" text-anchor="middle">${value}</text>`,
    ),
  ];
  return `<svg viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}">${elements.join('')}</svg>`;
}
