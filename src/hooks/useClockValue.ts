import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useTimerState } from '../contexts/TimerStateContext';
import { getLocalDate, type LocalDate } from '../domain/localTime';
import { getOpenEventStatus, type OpenEventStatus } from '../domain/timer';
import { MINUTE_MS, SECOND_MS } from '../domain/timeUnits';
import { useIsForeground } from './useIsForeground';

interface TickSchedule {
  intervalMs: number;
  /** Ticks fall on whole intervals from this instant. */
  origin: number;
}

/**
 * Derives a primitive from the current time, and re-renders only when it changes. It polls on
 * `schedule` while the app is in the foreground; with `null` it does not poll.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
  schedule: TickSchedule | null,
): Value {
  const { clock } = useServices();
  const isPolling = useIsForeground() && schedule !== null;
  const { intervalMs = 0, origin = 0 } = schedule ?? {};

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        const elapsedMs = Math.max(0, clock.getCurrentTimeMs() - origin);
        timeout = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          intervalMs - (elapsedMs % intervalMs),
        );
      }
      if (isPolling) scheduleTick();
      return () => clearTimeout(timeout);
    },
    [clock, isPolling, intervalMs, origin],
  );

  return useSyncExternalStore(subscribe, () => selectValue(clock.getCurrentTimeMs()));
}

const EVERY_MINUTE: TickSchedule = { intervalMs: MINUTE_MS, origin: 0 };

export function useDeviceTimeZone(): string {
  const { clock } = useServices();
  return useClockValue(() => clock.getTimeZone(), EVERY_MINUTE);
}

/** The current date in the device's current time zone. */
export function useToday(): LocalDate {
  const timeZone = useDeviceTimeZone();
  return useClockValue((now) => getLocalDate(now, timeZone), EVERY_MINUTE);
}

export function useHasOpenEventStatus(status: OpenEventStatus): boolean {
  const { openEvent } = useTimerState();
  return useClockValue(
    (now) => openEvent !== null && getOpenEventStatus(openEvent.startAt, now) === status,
    openEvent && { intervalMs: SECOND_MS, origin: openEvent.startAt },
  );
}
