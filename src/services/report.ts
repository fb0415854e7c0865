import type { Connection } from '../database/connection';
import {
  findRecordedInterval,
  hasEventsInInterval,
  listEventsInInterval,
} from '../database/eventQueries';
import { getDateRange, type DateRange } from '../domain/localTime';
import type { ClosedEvent, Interval } from '../domain/noiseEvent';
import { renderReportHtml } from '../domain/report';
import type { Report } from '../domain/report/types';
import type { Language } from '../domain/settings';
import { computeSummary, getSummaryWindow } from '../domain/summary';
import { getTranslator } from '../i18n';
import { buildDatedFileName } from './fileName';
import type { AppServices } from './types';

export const REPORT_PERIODS = ['last30Days', 'allEvents'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

/** A period is `null` when it holds no closed event. */
export type ReportIntervals = Record<ReportPeriod, Interval | null>;

export interface ReportOptions {
  period: ReportPeriod;
  language: Language;
  includesNotes: boolean;
}

async function findReportIntervals(connection: Connection, now: number): Promise<ReportIntervals> {
  const summaryWindow = getSummaryWindow(now);
  return {
    last30Days: (await hasEventsInInterval(connection, summaryWindow)) ? summaryWindow : null,
    allEvents: await findRecordedInterval(connection),
  };
}

export function loadReportIntervals({ database, clock }: AppServices): Promise<ReportIntervals> {
  return database.read((connection) => findReportIntervals(connection, clock.getCurrentTimeMs()));
}

/** Each event's dates are read in its own time zone, as its row shows them. */
function getEnclosingDateRange(events: readonly ClosedEvent[]): DateRange {
  return events
    .map((event) => getDateRange(event, event.timeZone))
    .reduce((range, { startDate, endDate }) => ({
      startDate: startDate < range.startDate ? startDate : range.startDate,
      endDate: endDate > range.endDate ? endDate : range.endDate,
    }));
}

function loadReport(
  { database, clock }: AppServices,
  options: ReportOptions,
): Promise<Report | null> {
  const createdAt = clock.getCurrentTimeMs();
  const timeZone = clock.getTimeZone();
  return database.read(async (connection) => {
    const interval = (await findReportIntervals(connection, createdAt))[options.period];
    if (!interval) return null;
    const events = await listEventsInInterval(connection, interval);
    const summary = computeSummary(events, interval.endAt, interval.startAt);
    const period =
      options.period === 'allEvents'
        ? getEnclosingDateRange(events)
        : getDateRange(interval, timeZone);
    const { language, includesNotes } = options;
    return { events, summary, period, createdAt, timeZone, language, includesNotes };
  });
}

export async function shareReport(
  services: AppServices,
  options: ReportOptions,
): Promise<'shared' | 'no-events'> {
  const report = await loadReport(services, options);
  if (!report) return 'no-events';
  const fileNameStem = getTranslator(report.language)('reportDocument.fileNameStem');
  const fileName = buildDatedFileName(services.clock, fileNameStem, 'pdf');
  await services.sharing.sharePdf(fileName, renderReportHtml(report));
  return 'shared';
}
