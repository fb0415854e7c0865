import type { LocalDate } from '../domain/localTime';
import {
  MAX_EVENT_DURATION_MS,
  type ClosedEvent,
  type Interval,
  type NoiseEvent,
} from '../domain/noiseEvent';
import type { SummaryEvent } from '../domain/summary';
import type { Connection, SqlParameters } from './connection';

const SELECT_EVENTS = `
  SELECT id, start_at AS startAt, end_at AS endAt, time_zone AS timeZone, category, note, source,
    created_at AS createdAt, updated_at AS updatedAt
  FROM events`;

const MIN_PAGE_ROW_COUNT = 50;
const MIN_LOCAL_DATE: LocalDate = '0000-01-01';
const MAX_LOCAL_DATE: LocalDate = '9999-12-31';

/**
 * Matches the closed events that overlap the range between two SQL expressions. The lower bound on
 * start_at follows from the maximum duration, and keeps the index range short.
 */
function buildOverlapCondition(startExpression: string, endExpression: string): string {
  return `start_at > ${startExpression} - ${MAX_EVENT_DURATION_MS}
    AND start_at < ${endExpression} AND end_at > ${startExpression}`;
}

const OVERLAPS_INTERVAL = buildOverlapCondition('$startAt', '$endAt');

function bindInterval({ startAt, endAt }: Interval): SqlParameters {
  return { $startAt: startAt, $endAt: endAt };
}

export function findEvent(connection: Connection, id: string): Promise<NoiseEvent | null> {
  return connection.getFirstAsync(`${SELECT_EVENTS} WHERE id = ?`, [id]);
}

export function findOpenEvent(connection: Connection): Promise<NoiseEvent | null> {
  // The first term selects the partial index events_single_open; the second is its key.
  return connection.getFirstAsync(
    `${SELECT_EVENTS} WHERE end_at IS NULL AND (end_at IS NULL) = 1`,
    [],
  );
}

/** The closed events that overlap `interval`, oldest first. */
export function listEventsInInterval(
  connection: Connection,
  interval: Interval,
): Promise<ClosedEvent[]> {
  return connection.getAllAsync(
    `${SELECT_EVENTS} WHERE ${OVERLAPS_INTERVAL} ORDER BY start_at`,
    bindInterval(interval),
  );
}

/** Like `listEventsInInterval`, unordered and with only the columns that a summary reads. */
export function listSummaryEvents(
  connection: Connection,
  interval: Interval,
): Promise<SummaryEvent[]> {
  return connection.getAllAsync(
    `SELECT start_at AS startAt, end_at AS endAt, time_zone AS timeZone, category
     FROM events WHERE ${OVERLAPS_INTERVAL}`,
    bindInterval(interval),
  );
}

export async function hasEventsInInterval(
  connection: Connection,
  interval: Interval,
): Promise<boolean> {
  const row = await connection.getFirstAsync(
    `SELECT 1 FROM events WHERE ${OVERLAPS_INTERVAL} LIMIT 1`,
    bindInterval(interval),
  );
  return row !== null;
}

/** From the earliest start to the latest end of the closed events; `null` if there are none. */
export function findRecordedInterval(connection: Connection): Promise<Interval | null> {
  const selectClosedStart = (order: 'ASC' | 'DESC'): string =>
    `(SELECT start_at FROM events WHERE start_at >= 0 AND end_at IS NOT NULL
      ORDER BY start_at ${order} LIMIT 1)`;
  return connection.getFirstAsync(
    `SELECT ${selectClosedStart('ASC')} AS startAt, end_at AS endAt FROM events
     WHERE start_at >= ${selectClosedStart('DESC')} - ${MAX_EVENT_DURATION_MS} AND end_at IS NOT NULL
     ORDER BY end_at DESC LIMIT 1`,
    [],
  );
}

export async function countAllEvents(connection: Connection): Promise<number> {
  const row = await connection.getFirstAsync<{ eventCount: number }>(
    'SELECT count(*) AS eventCount FROM events',
    [],
  );
  return row?.eventCount ?? 0;
}

/** The `candidates` that share no id with a stored event and overlap no closed one. */
export async function filterNonConflictingEvents(
  connection: Connection,
  candidates: readonly ClosedEvent[],
): Promise<ClosedEvent[]> {
  const rows = await connection.getAllAsync<{ candidateIndex: number }>(
    `SELECT key AS candidateIndex FROM json_each(?) AS candidate
     WHERE EXISTS (SELECT 1 FROM events WHERE events.id = candidate.value ->> 'id')
       OR EXISTS (
         SELECT 1 FROM events
         WHERE ${buildOverlapCondition("(candidate.value ->> 'startAt')", "(candidate.value ->> 'endAt')")}
       )`,
    [JSON.stringify(candidates, ['id', 'startAt', 'endAt'])],
  );
  const conflictingIndexes = new Set(rows.map((row) => row.candidateIndex));
  return candidates.filter((_, index) => !conflictingIndexes.has(index));
}

export interface EventPage {
  /** Closed events of whole local dates, newest first. */
  events: ClosedEvent[];
  /** The `beforeDate` of the next page; `null` on the last page. */
  nextBeforeDate: LocalDate | null;
}

/** `beforeDate` is exclusive; `null` selects the first page. */
export async function readEventPage(
  connection: Connection,
  beforeDate: LocalDate | null,
): Promise<EventPage> {
  const upperDate = beforeDate ?? MAX_LOCAL_DATE;
  const lastRow = await connection.getFirstAsync<{ date: LocalDate }>(
    `SELECT start_local_date AS date FROM events WHERE start_local_date < ?
     ORDER BY start_local_date DESC LIMIT 1 OFFSET ${MIN_PAGE_ROW_COUNT - 1}`,
    [upperDate],
  );
  const events = await connection.getAllAsync<ClosedEvent>(
    `${SELECT_EVENTS} WHERE start_local_date >= ? AND start_local_date < ? AND end_at IS NOT NULL
     ORDER BY start_local_date DESC, start_at DESC`,
    [lastRow?.date ?? MIN_LOCAL_DATE, upperDate],
  );
  return { events, nextBeforeDate: lastRow?.date ?? null };
}
