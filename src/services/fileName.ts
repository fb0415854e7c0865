import { getLocalDate } from '../domain/localTime';
import type { Clock } from './types';

/** `stem-2027-01-09.extension`, with the device's current date. */
export function buildDatedFileName(clock: Clock, stem: string, extension: string): string {
  return `${stem}-${getLocalDate(clock.getCurrentTimeMs(), clock.getTimeZone())}.${extension}`;
}
