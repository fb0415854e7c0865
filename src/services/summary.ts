import { hasEventsInInterval, listSummaryEvents } from '../database/eventQueries';
import { ALL_TIME } from '../domain/noiseEvent';
import { computeSummary, getSummaryWindow, type Summary } from '../domain/summary';
import type { AppServices } from './types';

export interface SummaryState {
  summary: Summary;
  /** The device's time zone, in which the period's dates are shown. */
  timeZone: string;
  /** Whether a closed event exists, inside the window or not. */
  hasAnyEvents: boolean;
}

export function loadSummary({ database, clock }: AppServices): Promise<SummaryState> {
  return database.read(async (connection) => {
    const now = clock.getCurrentTimeMs();
    const events = await listSummaryEvents(connection, getSummaryWindow(now));
    return {
      summary: computeSummary(events, now),
      timeZone: clock.getTimeZone(),
      hasAnyEvents: events.length > 0 || (await hasEventsInInterval(connection, ALL_TIME)),
    };
  });
}
