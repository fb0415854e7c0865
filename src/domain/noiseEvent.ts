import { HOUR_MS, SECOND_MS } from './timeUnits';

export const CATEGORIES = ['footsteps', 'bass', 'voices', 'impact', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const EVENT_SOURCES = ['live', 'manual'] as const;
export type Source = (typeof EVENT_SOURCES)[number];

export const MIN_EVENT_DURATION_MS = SECOND_MS;
export const MAX_EVENT_DURATION_MS = 12 * HOUR_MS;
export const MAX_NOTE_LENGTH = 500;

/** The half-open range [startAt, endAt) in epoch milliseconds. */
export interface Interval {
  startAt: number;
  endAt: number;
}

export const ALL_TIME: Interval = { startAt: 0, endAt: Number.MAX_SAFE_INTEGER };

export interface EventTimes {
  startAt: number;
  /** `null` while the event is open. */
  endAt: number | null;
}

export interface NoiseEvent extends EventTimes {
  id: string;
  /** IANA id of the device's time zone when the event was created. */
  timeZone: string;
  category: Category;
  note: string;
  source: Source;
  createdAt: number;
  updatedAt: number;
}

export type ClosedEvent = NoiseEvent & Interval;

/** The fields that the event form edits. */
export type EventFields = Pick<ClosedEvent, 'startAt' | 'endAt' | 'category' | 'note'>;

export function isClosedEvent(event: NoiseEvent): event is ClosedEvent {
  return event.endAt !== null;
}

export function getDurationMs({ startAt, endAt }: Interval): number {
  return endAt - startAt;
}

export function sumDurationsMs(intervals: readonly Interval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval), 0);
}

/** An open event occupies startAt to `now`, or nothing if the clock was set back past startAt. */
export function getOccupiedInterval({ startAt, endAt }: EventTimes, now: number): Interval {
  return { startAt, endAt: endAt ?? Math.max(startAt, now) };
}

export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const startAt = Math.max(first.startAt, second.startAt);
  const endAt = Math.min(first.endAt, second.endAt);
  return startAt < endAt ? { startAt, endAt } : null;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.startAt <= inner.startAt && inner.endAt <= outer.endAt;
}
