import { hasEventsInInterval, listEventsInInterval, readEventPage } from '../database/eventQueries';
import { getDayInterval, getLocalDate, type LocalDate } from '../domain/localTime';
import { ALL_TIME, type ClosedEvent } from '../domain/noiseEvent';
import type { AppServices } from './types';

export interface DayEvents {
  /** Newest first. */
  events: ClosedEvent[];
  /** Whether a closed event exists on any day. */
  hasAnyEvents: boolean;
}

/** Loads every closed event that overlaps `date` in `timeZone`. */
export function loadDayEvents(
  { database }: AppServices,
  date: LocalDate,
  timeZone: string,
): Promise<DayEvents> {
  return database.read(async (connection) => {
    const events = await listEventsInInterval(connection, getDayInterval(date, timeZone));
    const hasAnyEvents = events.length > 0 || (await hasEventsInInterval(connection, ALL_TIME));
    return { events: events.reverse(), hasAnyEvents };
  });
}

/** The events that start on one local date, in the shape of a SectionList section. */
export interface EventSection {
  key: LocalDate;
  data: ClosedEvent[];
}

export interface EventSectionPage {
  sections: EventSection[];
  nextBeforeDate: LocalDate | null;
}

export async function loadEventSectionPage(
  { database }: AppServices,
  beforeDate: LocalDate | null,
): Promise<EventSectionPage> {
  const page = await database.read((connection) => readEventPage(connection, beforeDate));
  const sections: EventSection[] = [];
  for (const event of page.events) {
    const date = getLocalDate(event.startAt, event.timeZone);
    const lastSection = sections[sections.length - 1];
    if (lastSection?.key === date) lastSection.data.push(event);
    else sections.push({ key: date, data: [event] });
  }
  return { sections, nextBeforeDate: page.nextBeforeDate };
}
