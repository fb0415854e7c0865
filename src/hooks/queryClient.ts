import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { LocalDate } from '../domain/localTime';

/** Every key under `record` is refetched after an event or a setting changes. */
export const QUERY_KEYS = {
  record: ['record'],
  timerState: ['record', 'timerState'],
  dayEvents: (date: LocalDate, timeZone: string) => ['record', 'dayEvents', date, timeZone],
  event: (eventId: string, mountId: string) => ['record', 'event', eventId, mountId],
  eventPages: ['record', 'eventPages'],
  summary: ['record', 'summary'],
  eventCount: ['record', 'eventCount'],
  reportIntervals: ['record', 'reportIntervals'],
  letterDraft: (mountId: string) => ['letterDraft', mountId],
  mailAvailability: ['mailAvailability'],
  preferences: ['preferences'],
  notificationPermission: ['notificationPermission'],
};

export function createQueryClient(logError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    mutationCache: new MutationCache({ onError: (error) => logError(error) }),
    // The data is local: nothing pauses offline, and a reopened screen reads again instead of
    // showing a cached result that may be outdated.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}
