import { getLocalDate } from '../domain/localTime';
import type { ClosedEvent, NoiseEvent } from '../domain/noiseEvent';
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/timer';
import type { Connection, SqlValue } from './connection';

const COLUMNS = `id, start_at, end_at, time_zone, start_local_date, category, note, source,
  created_at, updated_at`;
const PLACEHOLDERS = '?, ?, ?, ?, ?, ?, ?, ?, ?, ?';

/** Keeps each statement well under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 250;

function getColumnValues(event: NoiseEvent): SqlValue[] {
  return [
    event.id,
    event.startAt,
    event.endAt,
    event.timeZone,
    getLocalDate(event.startAt, event.timeZone),
    event.category,
    event.note,
    event.source,
    event.createdAt,
    event.updatedAt,
  ];
}

/** Returns false if an event is open, or was stopped within DOUBLE_TAP_INTERVAL_MS. */
export async function insertOpenEvent(connection: Connection, event: NoiseEvent): Promise<boolean> {
  const { changes } = await connection.runAsync(
    `INSERT INTO events (${COLUMNS}) SELECT ${PLACEHOLDERS}
     WHERE NOT EXISTS (
       SELECT 1 FROM last_stop WHERE id = 1 AND ? - stopped_at BETWEEN 0 AND ${DOUBLE_TAP_INTERVAL_MS - 1}
     )
     ON CONFLICT ((end_at IS NULL)) WHERE end_at IS NULL DO NOTHING`,
    [...getColumnValues(event), event.startAt],
  );
  return changes === 1;
}

export async function closeOpenEvent(connection: Connection, event: ClosedEvent): Promise<void> {
  await connection.runAsync(
    'UPDATE events SET end_at = ?, updated_at = ? WHERE id = ? AND end_at IS NULL',
    [event.endAt, event.updatedAt, event.id],
  );
}

export async function insertEvents(
  connection: Connection,
  events: readonly NoiseEvent[],
): Promise<void> {
  for (let offset = 0; offset < events.length; offset += INSERT_BATCH_SIZE) {
    const batch = events.slice(offset, offset + INSERT_BATCH_SIZE);
    await connection.runAsync(
      `INSERT INTO events (${COLUMNS}) VALUES ${batch.map(() => `(${PLACEHOLDERS})`).join(', ')}`,
      batch.flatMap(getColumnValues),
    );
  }
}

export async function updateEventRow(connection: Connection, event: NoiseEvent): Promise<void> {
  await connection.runAsync(`UPDATE events SET (${COLUMNS}) = (${PLACEHOLDERS}) WHERE id = ?`, [
    ...getColumnValues(event),
    event.id,
  ]);
}

export async function deleteEventRow(connection: Connection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM events WHERE id = ?', [id]);
}
