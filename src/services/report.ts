import type { Connection } from '../database/connection';
import {
  findRecordedInterval,
  hasEventsInInterval,
  listEventsInInterval,
} from '../database/eventQueries';
import type { Interval } from '../domain/noiseEvent';
import { renderReportHtml } from '../domain/report';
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

export async function shareReport(
  { database, clock, sharing }: AppServices,
  { period, language, includesNotes }: ReportOptions,
): Promise<'shared' | 'no-events'> {
  const createdAt = clock.getCurrentTimeMs();
  const content = await database.read(async (connection) => {
    const interval = (await findReportIntervals(connection, createdAt))[period];
    if (!interval) return null;
    const events = await listEventsInInterval(connection, interval);
    return { events, summary: computeSummary(events, interval.endAt, interval.startAt) };
  });
  if (!content) return 'no-events';

  const html = renderReportHtml({
    ...content,
    createdAt,
    timeZone: clock.getTimeZone(),
    language,
    includesNotes,
  });
  const fileNameStem = getTranslator(language)('reportDocument.fileNameStem');
  await sharing.sharePdf(buildDatedFileName(clock, fileNameStem, 'pdf'), html);
  return 'shared';
}
