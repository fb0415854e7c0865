import type { ClosedEvent } from '../noiseEvent';
import type { Language } from '../settings';
import type { Summary } from '../summary';

export interface Report {
  /** Oldest first. */
  events: readonly ClosedEvent[];
  summary: Summary;
  createdAt: number;
  /** The device's time zone, in which the period and `createdAt` are shown. */
  timeZone: string;
  language: Language;
  includesNotes: boolean;
}
