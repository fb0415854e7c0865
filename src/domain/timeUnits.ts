export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const HOURS_PER_DAY = 24;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;

export function floorToUnit(valueMs: number, unitMs: number): number {
  return Math.floor(valueMs / unitMs) * unitMs;
}

export function roundToUnit(valueMs: number, unitMs: number): number {
  return Math.round(valueMs / unitMs) * unitMs;
}

/** Rounds to the nearest second. `minutes` is not limited to 59. */
export function splitMinutesAndSeconds(durationMs: number): { minutes: number; seconds: number } {
  const totalSeconds = Math.round(durationMs / SECOND_MS);
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}
