import escapeHtml from 'escape-html';
import { containsJapanese, getTranslator } from '../../i18n';
import { formatDate } from '../../i18n/dateFormat';
import { formatExactDuration } from '../../i18n/durationFormat';
import { formatTime } from '../../i18n/timeFormat';
import { crossesMidnight, getLocalDate, type LocalDate } from '../localTime';
import { memoizeByKey } from '../memoizeByKey';
import { isNightEvent } from '../night';
import {
  containsInterval,
  getDurationMs,
  type Category,
  type ClosedEvent,
  type Source,
} from '../noiseEvent';
import type { Summary } from '../summary';
import { roundToUnit, SECOND_MS } from '../timeUnits';
import type { Report } from './types';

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

function isClipped(event: ClosedEvent, { windowStart, windowEnd }: Summary): boolean {
  return !containsInterval({ startAt: windowStart, endAt: windowEnd }, event);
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

function renderEventRows(report: Report): string[] {
  const { language } = report;
  const t = getTranslator(language);
  // These values repeat across rows, and formatting them dominates the cost of a long report.
  const formatRowDate = memoizeByKey((date: LocalDate) =>
    formatDate(date, 'shortWeekdayWithYear', language),
  );
  const formatRowDuration = memoizeByKey((durationMs: number) =>
    formatExactDuration(durationMs, language),
  );
  const formatCategory = memoizeByKey((category: Category) => t(`categories.${category}`));
  const formatSource = memoizeByKey((source: Source) => t(`reportDocument.sources.${source}`));

  return report.events.map((event, index) => {
    const { startAt, endAt, timeZone } = event;
    const nextDayMark = crossesMidnight(event, timeZone) ? ` ${t('events.nextDayMark')}` : '';
    const cells = [
      `${isClipped(event, report.summary) ? CLIPPED_MARK : ''}${index + 1}`,
      formatRowDate(getLocalDate(startAt, timeZone)),
      formatTime(startAt, timeZone, 'seconds'),
      formatTime(endAt, timeZone, 'seconds') + nextDayMark,
      formatRowDuration(roundToUnit(getDurationMs(event), SECOND_MS)),
      formatCategory(event.category),
      isNightEvent(event) ? NIGHT_MARK : '',
      formatSource(event.source),
    ];
    const details = [
      timeZone === report.timeZone ? '' : t('eventForm.otherTimeZone', { timeZone }),
      report.includesNotes ? event.note.trim() : '',
    ];
    return `<tr><td>${renderRowBlock(cells, details.filter(Boolean))}</td></tr>`;
  });
}

/** The table of events, below a legend of the marks that it uses. */
export function renderEventTable(report: Report): string {
  const { events, summary, language } = report;
  const t = getTranslator(language);
  const headings = COLUMNS.map((column) => t(`reportDocument.columns.${column}`));
  const legends: string[] = [t('reportDocument.nightLegend', { mark: NIGHT_MARK })];
  if (events.some((event) => crossesMidnight(event, event.timeZone))) {
    legends.push(t('reportDocument.nextDayLegend', { mark: t('events.nextDayMark') }));
  }
  if (events.some((event) => isClipped(event, summary))) {
    legends.push(t('reportDocument.clippedLegend', { mark: CLIPPED_MARK }));
  }

  return `<p class="legend">${legends.join('<br>')}</p>
  <table>
    <thead><tr><th>${renderRowBlock(headings)}</th></tr></thead>
    <tbody>${renderEventRows(report).join('\n')}</tbody>
  </table>`;
}
