import { MAX_EVENT_DURATION_MS, MIN_EVENT_DURATION_MS } from './noiseEvent';
import { HOUR_MS } from './timeUnits';

/** A tap that follows another by less than this is the second tap of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** A stopped event longer than this prompts the user to review its end time. */
export const END_REVIEW_THRESHOLD_MS = HOUR_MS;

export type OpenEventStatus = 'clock-set-back' | 'too-short' | 'stoppable' | 'stale';

export function getOpenEventStatus(startAt: number, now: number): OpenEventStatus {
  const elapsedMs = now - startAt;
  if (elapsedMs < 0) return 'clock-set-back';
  if (elapsedMs < MIN_EVENT_DURATION_MS) return 'too-short';
  if (elapsedMs > MAX_EVENT_DURATION_MS) return 'stale';
  return 'stoppable';
}
