import {
  keepPreviousData,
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

/** `null` once deleted. The key is per mount, so that a form never starts from a cached row. */
export function useEvent(eventId: string): UseQueryResult<NoiseEvent | null> {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.event(eventId, useId()),
    queryFn: () => loadEvent(services, eventId),
  });
}
