import type { Connection } from './connection';

interface LastStopRecord {
  eventId: string;
  stoppedAt: number;
  needsEndReview: boolean;
}

type LastStopRow = Omit<LastStopRecord, 'needsEndReview'> & { needsEndReview: number };

export async function readLastStop(connection: Connection): Promise<LastStopRecord | null> {
  const row = await connection.getFirstAsync<LastStopRow>(
    `SELECT event_id AS eventId, stopped_at AS stoppedAt, needs_end_review AS needsEndReview
     FROM last_stop WHERE id = 1`,
    [],
  );
  return row && { ...row, needsEndReview: row.needsEndReview === 1 };
}

export async function writeLastStop(connection: Connection, record: LastStopRecord): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO last_stop (id, event_id, stopped_at, needs_end_review) VALUES (1, ?, ?, ?)',
    [record.eventId, record.stoppedAt, Number(record.needsEndReview)],
  );
}

export async function deleteLastStop(connection: Connection): Promise<void> {
  await connection.runAsync('DELETE FROM last_stop WHERE id = 1', []);
}

export async function clearEndReview(connection: Connection, eventId: string): Promise<void> {
  await connection.runAsync(
    'UPDATE last_stop SET needs_end_review = 0 WHERE id = 1 AND event_id = ?',
    [eventId],
  );
}
