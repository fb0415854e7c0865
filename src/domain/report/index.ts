/** The noise record as a printable HTML document. */
import escapeHtml from 'escape-html';
import { containsJapanese, getTranslator } from '../../i18n';
import { formatDate } from '../../i18n/dateFormat';
import { formatExactDuration } from '../../i18n/durationFormat';
import { listFigures } from '../../i18n/summaryFormat';
import { formatTime } from '../../i18n/timeFormat';
import { computeChartAxis } from '../hourChart';
import { crossesMidnight, getLocalDate } from '../localTime';
import { isNightEvent } from '../night';
import { containsInterval, getDurationMs, type ClosedEvent } from '../noiseEvent';
import type { Language } from '../settings';
import { getSummarizedInterval, type Summary } from '../summary';
import { renderReportChart } from './chart';
import { REPORT_CSS } from './styles';

const COLUMNS = [
  'number',
  'date',
  'start',
  'end',
  'duration',
  'category',
  'night',
  'source',
] as const;
const NIGHT_MARK = '●';
const CLIPPED_MARK = '*';

export interface Report {
  /** Oldest first. */
  events: readonly ClosedEvent[];
  summary: Summary;
  createdAt: number;
  /** The device's time zone, in which the period and `createdAt` are shown. */
  timeZone: string;
  language: Language;
  includesNotes: boolean;
}

function isClipped(event: ClosedEvent, summary: Summary): boolean {
  return !containsInterval(getSummarizedInterval(summary), event);
}

/** The cells sit in one block because WebKit honours `break-inside` on blocks, not on table rows. */
function renderRowBlock(cells: string[], details: string[] = []): string {
  const cellsHtml = cells.map((cell) => `<span>${escapeHtml(cell)}</span>`).join('');
  const detailsHtml = details
    .map(
      (text) =>
        `<p class="note"${containsJapanese(text) ? ' lang="ja"' : ''}>${escapeHtml(text)}</p>`,
    )
    .join('');
  return `<div class="event"><div class="cells">${cellsHtml}</div>${detailsHtml}</div>`;
}

function renderEventRow(event: ClosedEvent, index: number, report: Report): string {
  const { language } = report;
  const t = getTranslator(language);
  const { startAt, endAt, timeZone } = event;
  const nextDayMark = crossesMidnight(event, timeZone) ? ` ${t('events.nextDayMark')}` : '';
  const cells = [
    `${isClipped(event, report.summary) ? CLIPPED_MARK : ''}${index + 1}`,
    formatDate(getLocalDate(startAt, timeZone), 'shortWeekdayWithYear', language),
    formatTime(startAt, timeZone, 'seconds'),
    formatTime(endAt, timeZone, 'seconds') + nextDayMark,
    formatExactDuration(getDurationMs(event), language),
    t(`categories.${event.category}`),
    isNightEvent(event) ? NIGHT_MARK : '',
    t(`reportDocument.sources.${event.source}`),
  ];
  const details = [
    timeZone === report.timeZone ? '' : t('eventForm.otherTimeZone', { timeZone }),
    report.includesNotes ? event.note.trim() : '',
  ];
  return `<tr><td>${renderRowBlock(cells, details.filter(Boolean))}</td></tr>`;
}

export function renderReportHtml(report: Report): string {
  const { events, summary, timeZone, language } = report;
  const t = getTranslator(language);
  const createdDate = formatDate(
    getLocalDate(report.createdAt, timeZone),
    'longWithYear',
    language,
  );
  const figures = listFigures(summary, timeZone, language).map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  const legends: string[] = [t('reportDocument.nightLegend', { mark: NIGHT_MARK })];
  if (events.some((event) => crossesMidnight(event, event.timeZone))) {
    legends.push(t('reportDocument.nextDayLegend', { mark: t('events.nextDayMark') }));
  }
  if (events.some((event) => isClipped(event, summary))) {
    legends.push(t('reportDocument.clippedLegend', { mark: CLIPPED_MARK }));
  }

  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${t('reportDocument.title')}</title>
  <style>${REPORT_CSS}</style>
</head>
<body>
  <header>
    <h1>${t('reportDocument.title')}</h1>
    <span>${t('reportDocument.createdOn', { date: createdDate })}</span>
  </header>
  <dl>${figures.join('')}</dl>
  <h2>${t(`summary.chartTitle.${computeChartAxis(summary.hourMs).unit}`)}</h2>
  ${renderReportChart(summary.hourMs)}
  <p class="legend">${t('reportDocument.chartLegend')}</p>
  <h2>${t('reportDocument.eventsHeading')}</h2>
  <p class="legend">${legends.join('<br>')}</p>
  <table>
    <thead><tr><th>${renderRowBlock(COLUMNS.map((column) => t(`reportDocument.columns.${column}`)))}</th></tr></thead>
    <tbody>${events.map((event, index) => renderEventRow(event, index, report)).join('\n')}</tbody>
  </table>
  <footer>${t('reportDocument.closing')}</footer>
</body>
</html>`;
}
