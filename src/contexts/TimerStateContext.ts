import { createContext } from 'react';
import type { TimerState } from '../services/timer';
import { useRequiredContext } from './useRequiredContext';

export const TimerStateContext = createContext<TimerState | null>(null);

/** Always loaded: no screen mounts before the database has opened. */
export function useTimerState(): TimerState {
  return useRequiredContext(TimerStateContext, 'TimerStateContext');
}
