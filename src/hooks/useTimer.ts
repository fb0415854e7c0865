import { useState } from 'react';
import { useTimerState } from '../contexts/TimerStateContext';
import type { Category, ClosedEvent, NoiseEvent } from '../domain/noiseEvent';
import { SECOND_MS } from '../domain/timeUnits';
import { useClockValue } from './useClockValue';
import { useCategoryMutation } from './useEventMutations';
import { useStartMutation, useStopMutation } from './useTimerMutations';

const SAVED_STATE_DURATION_MS = 30 * SECOND_MS;

interface Timer {
  openEvent: NoiseEvent | null;
  /** The category of the open event or, when idle, of the next one. */
  category: Category;
  selectCategory: (category: Category) => void;
  toggleTimer: () => void;
}

export function useTimer(): Timer {
  const { openEvent, settings } = useTimerState();
  const [nextCategory, setNextCategory] = useState<Category | null>(null);
  const start = useStartMutation();
  const stop = useStopMutation();
  const categoryChange = useCategoryMutation();
  const category = openEvent?.category ?? nextCategory ?? settings.defaultCategory;

  // The selection is consumed by the event that it started.
  if (openEvent && nextCategory) setNextCategory(null);

  return {
    openEvent,
    category,
    selectCategory: (selectedCategory) => {
      if (openEvent) categoryChange.mutate({ eventId: openEvent.id, category: selectedCategory });
      else setNextCategory(selectedCategory);
    },
    toggleTimer: () => {
      if (openEvent) stop.mutate({ eventId: openEvent.id });
      else start.mutate(category);
    },
  };
}

/** The stopped event, for 30 seconds after its stop or until the next start. */
export function useJustSavedEvent(): ClosedEvent | null {
  const { lastStop } = useTimerState();
  const isRecent = useClockValue(
    (now) =>
      lastStop !== null &&
      now >= lastStop.stoppedAt &&
      now < lastStop.stoppedAt + SAVED_STATE_DURATION_MS,
    lastStop && { intervalMs: SAVED_STATE_DURATION_MS, origin: lastStop.stoppedAt },
  );
  return lastStop && isRecent ? lastStop.event : null;
}
