import type { Connection } from '../database/connection';
import { findEvent, findOpenEvent } from '../database/eventQueries';
import { closeOpenEvent, insertOpenEvent } from '../database/eventWrites';
import {
  clearEndReview,
  deleteLastStop,
  readLastStop,
  writeLastStop,
} from '../database/lastStopRepository';
import { readSettings } from '../database/settingsRepository';
import {
  getDurationMs,
  isClosedEvent,
  MAX_EVENT_DURATION_MS,
  type Category,
  type ClosedEvent,
  type NoiseEvent,
} from '../domain/noiseEvent';
import type { Settings } from '../domain/settings';
import { END_REVIEW_THRESHOLD_MS, getOpenEventStatus } from '../domain/timer';
import type { AppServices } from './types';

interface LastStop {
  event: ClosedEvent;
  stoppedAt: number;
  needsEndReview: boolean;
}

export interface TimerState {
  openEvent: NoiseEvent | null;
  /** The most recent stop, until the next start or until its event is deleted. */
  lastStop: LastStop | null;
  settings: Settings;
}

export type StartResult = { status: 'started'; event: NoiseEvent } | { status: 'ignored' };

export type StopResult =
  | { status: 'stopped'; lastStop: LastStop }
  | { status: 'not-open' | 'too-short' | 'stale' | 'clock-set-back' };

export interface StopOptions {
  /** Closes a stale event at the maximum duration instead of returning `stale`. */
  clampToMaxDuration?: boolean;
}

async function findLastStop(connection: Connection): Promise<LastStop | null> {
  const row = await readLastStop(connection);
  if (!row) return null;
  const event = await findEvent(connection, row.eventId);
  if (!event || !isClosedEvent(event)) return null;
  return { event, stoppedAt: row.stoppedAt, needsEndReview: row.needsEndReview };
}

export function loadTimerState({ database }: AppServices): Promise<TimerState> {
  return database.read(async (connection) => ({
    openEvent: await findOpenEvent(connection),
    lastStop: await findLastStop(connection),
    settings: await readSettings(connection),
  }));
}

export function startEvent(services: AppServices, category: Category): Promise<StartResult> {
  const now = services.clock.getCurrentTimeMs();
  const event: NoiseEvent = {
    id: services.createId(),
    startAt: now,
    endAt: null,
    timeZone: services.clock.getTimeZone(),
    category,
    note: '',
    source: 'live',
    createdAt: now,
    updatedAt: now,
  };
  return services.database.write(async (connection) => {
    if (!(await insertOpenEvent(connection, event))) return { status: 'ignored' };
    await deleteLastStop(connection);
    return { status: 'started', event };
  });
}

/** Closes the event `eventId` only if it is the open one, so a late call stops no later event. */
export function stopEvent(
  { database, clock }: AppServices,
  eventId: string,
  { clampToMaxDuration = false }: StopOptions = {},
): Promise<StopResult> {
  const stoppedAt = clock.getCurrentTimeMs();
  return database.write(async (connection) => {
    const openEvent = await findOpenEvent(connection);
    if (openEvent?.id !== eventId) return { status: 'not-open' };

    const latestEndAt = openEvent.startAt + MAX_EVENT_DURATION_MS;
    const endAt = clampToMaxDuration ? Math.min(stoppedAt, latestEndAt) : stoppedAt;
    const status = getOpenEventStatus(openEvent.startAt, endAt);
    if (status !== 'stoppable') return { status };

    const event = { ...openEvent, endAt, updatedAt: stoppedAt };
    const needsEndReview = getDurationMs(event) > END_REVIEW_THRESHOLD_MS;
    await closeOpenEvent(connection, event);
    await writeLastStop(connection, { eventId, stoppedAt, needsEndReview });
    return { status: 'stopped', lastStop: { event, stoppedAt, needsEndReview } };
  });
}

export function dismissEndReview({ database }: AppServices, eventId: string): Promise<void> {
  return database.write((connection) => clearEndReview(connection, eventId));
}
