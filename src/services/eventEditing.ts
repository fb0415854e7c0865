import type { Connection } from '../database/connection';
import { findEvent, findOpenEvent, listEventsInInterval } from '../database/eventQueries';
import { deleteEventRow, insertEvents, updateEventRow } from '../database/eventWrites';
import { clearEndReview } from '../database/lastStopRepository';
import {
  findTimeError,
  listDateCorrections,
  noteSchema,
  type DateCorrection,
  type TimeError,
} from '../domain/eventValidation';
import {
  getOccupiedInterval,
  type EventFields,
  type EventTimes,
  type NoiseEvent,
} from '../domain/noiseEvent';
import type { AppServices } from './types';

export type SaveError =
  (TimeError & { correction?: DateCorrection }) | { code: 'noteTooLong' | 'eventMissing' };
export type SaveResult = { status: 'saved' } | { status: 'refused'; error: SaveError };

function haveSameTimes(event: EventTimes, storedTimes: EventTimes | null): boolean {
  return event.startAt === storedTimes?.startAt && event.endAt === storedTimes.endAt;
}

async function findSaveError(
  connection: Connection,
  event: NoiseEvent,
  storedTimes: EventTimes | null,
  now: number,
): Promise<SaveError | null> {
  if (!noteSchema.isValidSync(event.note)) return { code: 'noteTooLong' };
  if (haveSameTimes(event, storedTimes)) return null;

  const openEvent = await findOpenEvent(connection);

  async function validateTimes(times: EventTimes): Promise<TimeError | null> {
    const closedEvents = await listEventsInInterval(connection, getOccupiedInterval(times, now));
    const candidates = openEvent ? [...closedEvents, openEvent] : closedEvents;
    const otherEvents = candidates.filter(({ id }) => id !== event.id);
    return findTimeError(times, { now, storedTimes, otherEvents });
  }

  const error = await validateTimes(event);
  if (!error) return null;
  for (const correction of listDateCorrections(event, error)) {
    if ((await validateTimes(correction)) === null) return { ...error, correction };
  }
  return error;
}

export function loadEvent({ database }: AppServices, id: string): Promise<NoiseEvent | null> {
  return database.read((connection) => findEvent(connection, id));
}

export function addManualEvent(
  { database, clock, createId }: AppServices,
  fields: EventFields,
  timeZone: string,
): Promise<SaveResult> {
  const now = clock.getCurrentTimeMs();
  const event: NoiseEvent = {
    ...fields,
    id: createId(),
    timeZone,
    source: 'manual',
    createdAt: now,
    updatedAt: now,
  };
  return database.write(async (connection) => {
    const error = await findSaveError(connection, event, null, now);
    if (error) return { status: 'refused', error };
    await insertEvents(connection, [event]);
    return { status: 'saved' };
  });
}

/** Applies `changes` to the row as it is stored now, which may differ from what a form loaded. */
export function updateEvent(
  { database, clock }: AppServices,
  id: string,
  changes: Partial<EventFields>,
): Promise<SaveResult> {
  const now = clock.getCurrentTimeMs();
  return database.write(async (connection) => {
    const storedEvent = await findEvent(connection, id);
    if (!storedEvent) return { status: 'refused', error: { code: 'eventMissing' } };

    const event = { ...storedEvent, ...changes, updatedAt: now };
    const error = await findSaveError(connection, event, storedEvent, now);
    if (error) return { status: 'refused', error };

    await updateEventRow(connection, event);
    if (!haveSameTimes(event, storedEvent)) await clearEndReview(connection, id);
    return { status: 'saved' };
  });
}

export function deleteEvent({ database }: AppServices, id: string): Promise<void> {
  return database.write((connection) => deleteEventRow(connection, id));
}
