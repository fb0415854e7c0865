import { splitByLocalHour } from './localTime';
import type { ClosedEvent } from './noiseEvent';

export const NIGHT_START_HOUR = 22;
export const NIGHT_END_HOUR = 6;

export function isNightHour(hour: number): boolean {
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** True if any part of `event` lies between 22:00 and 06:00 in its own time zone. */
export function isNightEvent(event: ClosedEvent): boolean {
  return splitByLocalHour(event, event.timeZone).some(({ hour }) => isNightHour(hour));
}
