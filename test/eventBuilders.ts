import { buildSampleEvent } from '../dev/sampleEvents';
import type { ClosedEvent, NoiseEvent } from '../src/domain/noiseEvent';

export const TOKYO = 'Asia/Tokyo';
export const LONDON = 'Europe/London';
export const NEW_YORK = 'America/New_York';

/** Includes 30-minute and 45-minute offsets, a 30-minute DST shift and a transition at midnight. */
export const VARIED_TIME_ZONES = [
  TOKYO,
  LONDON,
  NEW_YORK,
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'America/Santiago',
];

/** Parses an ISO 8601 instant. A bare time such as `22:00:15` is on 2027-01-09 in Tokyo. */
export function parseInstant(text: string): number {
  const instant = Date.parse(text.includes('T') ? text : `2027-01-09T${text}+09:00`);
  if (Number.isNaN(instant)) throw new Error(`Invalid instant "${text}"`);
  return instant;
}

export function buildInterval(start: string, end: string) {
  return { startAt: parseInstant(start), endAt: parseInstant(end) };
}

export function buildEvent(
  start: string,
  end: string,
  overrides: Partial<ClosedEvent> = {},
): ClosedEvent {
  return { ...buildSampleEvent(buildInterval(start, end), TOKYO), ...overrides };
}

export function buildOpenEvent(start: string): NoiseEvent {
  return { ...buildSampleEvent({ startAt: parseInstant(start), endAt: null }, TOKYO), id: 'open' };
}
