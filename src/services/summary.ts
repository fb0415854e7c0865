import { hasEventsInInterval, listSummaryEvents } from '../database/eventQueries';
import { getDateRange, type DateRange } from '../domain/localTime';
import { ALL_TIME } from '../domain/noiseEvent';
import { computeSummary, getSummaryWindow, type Summary } from '../domain/summary';
import type { AppServices } from './types';

export interface SummaryState {
  summary: Summary;
  /** The window's dates in the device's time zone. */
  period: DateRange;
  /** Whether a closed event exists, inside the window or not. */
  hasAnyEvents: boolean;
}

export function loadSummary({ database, clock }: AppServices): Promise<SummaryState> {
  return database.read(async (connection) => {
    const now = clock.getCurrentTimeMs();
    const summaryWindow = getSummaryWindow(now);
    const events = await listSummaryEvents(connection, summaryWindow);
    return {
      summary: computeSummary(events, now),
      period: getDateRange(summaryWindow, clock.getTimeZone()),
      hasAnyEvents: events.length > 0 || (await hasEventsInInterval(connection, ALL_TIME)),
    };
  });
}
