import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import {
  getDurationMs,
  getOccupiedInterval,
  type ClosedEvent,
  type NoiseEvent,
} from '../../../domain/noiseEvent';
import { floorToUnit, roundToUnit, SECOND_MS } from '../../../domain/timeUnits';
import { useClockValue } from '../../../hooks/useClockValue';
import { formatClockDigits } from '../../../i18n/durationFormat';

interface TimerDigitsProps {
  openEvent: NoiseEvent | null;
  justSavedEvent: ClosedEvent | null;
}

/** The only component that re-renders every second. It is deliberately not a live region. */
export function TimerDigits({ openEvent, justSavedEvent }: TimerDigitsProps): ReactNode {
  const elapsedMs = useClockValue(
    (now) =>
      openEvent ? floorToUnit(getDurationMs(getOccupiedInterval(openEvent, now)), SECOND_MS) : 0,
    openEvent && { intervalMs: SECOND_MS, origin: openEvent.startAt },
  );
  const displayedMs = justSavedEvent
    ? roundToUnit(getDurationMs(justSavedEvent), SECOND_MS)
    : elapsedMs;
  return (
    <AppText
      role="timer"
      variant="timer"
      color={openEvent || justSavedEvent ? 'textPrimary' : 'textCaption'}
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatClockDigits(displayedMs, 'seconds')}
    </AppText>
  );
}
