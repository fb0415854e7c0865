import type { DateRange } from '../localTime';
import type { ClosedEvent } from '../noiseEvent';
import type { Language } from '../settings';
import type { Summary } from '../summary';

export interface Report {
  /** Oldest first. */
  events: readonly ClosedEvent[];
  summary: Summary;
  period: DateRange;
  createdAt: number;
  /** The device's time zone, in which `createdAt` is shown. */
  timeZone: string;
  language: Language;
  includesNotes: boolean;
}
