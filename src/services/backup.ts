import type { Connection } from '../database/connection';
import {
  filterNonConflictingEvents,
  findOpenEvent,
  listEventsInInterval,
} from '../database/eventQueries';
import { insertEvents } from '../database/eventWrites';
import {
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
  type BackupError,
} from '../domain/backup';
import {
  ALL_TIME,
  getOccupiedInterval,
  intersectIntervals,
  type ClosedEvent,
} from '../domain/noiseEvent';
import { buildDatedFileName } from './fileName';
import type { AppServices, PickedFile } from './types';

export interface RestoreCounts {
  addedCount: number;
  skippedCount: number;
}

export type BackupInspection =
  | { status: 'valid'; events: ClosedEvent[]; counts: RestoreCounts }
  | { status: 'invalid'; error: BackupError };

export async function shareBackup({
  database,
  clock,
  sharing,
}: AppServices): Promise<'shared' | 'no-events'> {
  const events = await database.read((connection) => listEventsInInterval(connection, ALL_TIME));
  if (events.length === 0) return 'no-events';
  await sharing.shareTextFile({
    name: buildDatedFileName(clock, 'monooto-backup', 'json'),
    mimeType: 'application/json',
    text: serializeBackup(events, clock.getCurrentTimeMs()),
  });
  return 'shared';
}

/** Compares `events` with the stored events only: after a clock correction they may overlap each other. */
async function selectNewEvents(
  connection: Connection,
  events: readonly ClosedEvent[],
  now: number,
): Promise<ClosedEvent[]> {
  const uniqueEvents = [...new Map(events.map((event) => [event.id, event])).values()];
  const candidates = await filterNonConflictingEvents(connection, uniqueEvents);
  const openEvent = await findOpenEvent(connection);
  if (!openEvent) return candidates;
  return candidates.filter(
    (event) => !intersectIntervals(event, getOccupiedInterval(openEvent, now)),
  );
}

async function inspectBackup(
  { database, clock }: AppServices,
  file: PickedFile,
): Promise<BackupInspection> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES)
    return { status: 'invalid', error: { code: 'tooLarge' } };
  const backup = parseBackup(new TextDecoder().decode(await file.readBytes()));
  if (backup.status === 'invalid') return backup;

  const { length: addedCount } = await database.read((connection) =>
    selectNewEvents(connection, backup.events, clock.getCurrentTimeMs()),
  );
  return { ...backup, counts: { addedCount, skippedCount: backup.events.length - addedCount } };
}

/** Validates the file that the user picks, and counts what restoring it would do. `null` if cancelled. */
export async function pickBackup(services: AppServices): Promise<BackupInspection | null> {
  const file = await services.pickFile();
  if (!file) return null;
  try {
    return await inspectBackup(services, file);
  } finally {
    await file.deleteTemporaryCopy().catch(services.logError);
  }
}

/** Adds the new events in one transaction, and never changes a stored one. */
export function restoreEvents(
  { database, clock }: AppServices,
  events: readonly ClosedEvent[],
): Promise<RestoreCounts> {
  return database.write(async (connection) => {
    const newEvents = await selectNewEvents(connection, events, clock.getCurrentTimeMs());
    await insertEvents(connection, newEvents);
    return { addedCount: newEvents.length, skippedCount: events.length - newEvents.length };
  });
}
