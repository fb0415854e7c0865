import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { LocalDate } from '../domain/localTime';
import type { NoiseEvent } from '../domain/noiseEvent';
import { loadEvent } from '../services/eventEditing';
import {
  loadDayEvents,
  loadEventSectionPage,
  type DayEvents,
  type EventSection,
  type EventSectionPage,
} from '../services/eventLists';
import { QUERY_KEYS } from './queryClient';
import { useDeviceTimeZone } from './useClockValue';

export function useDayEvents(date: LocalDate): UseQueryResult<DayEvents> {
  const services = useServices();
  const timeZone = useDeviceTimeZone();
  return useQuery({
    queryKey: QUERY_KEYS.dayEvents(date, timeZone),
    queryFn: () => loadDayEvents(services, date, timeZone),
    placeholderData: keepPreviousData,
  });
}

function flattenPages({ pages }: InfiniteData<EventSectionPage>): EventSection[] {
  return pages.flatMap((page) => page.sections);
}

export function useEventSections(): UseInfiniteQueryResult<EventSection[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.eventPages,
    queryFn: ({ pageParam }) => loadEventSectionPage(services, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (page) => page.nextBeforeDate,
    select: flattenPages,
  });
}

/** Loads the event once per mount and never refetches it, so a form's initial values are stable. */
export function useEventSnapshot(eventId: string): UseQueryResult<NoiseEvent | null> {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.eventSnapshot(eventId, useId()),
    queryFn: () => loadEvent(services, eventId),
    staleTime: Infinity,
  });
}

/** The event as it is stored now: `null` once deleted, and `undefined` until it has loaded. */
export function useLatestEvent(eventId: string | undefined): NoiseEvent | null | undefined {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.event(eventId),
    queryFn: eventId ? () => loadEvent(services, eventId) : skipToken,
  }).data;
}
