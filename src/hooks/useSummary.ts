import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { loadSummary, type SummaryState } from '../services/summary';
import { QUERY_KEYS } from './queryClient';

export function useSummary(): UseQueryResult<SummaryState> {
  const services = useServices();
  const query = useQuery({ queryKey: QUERY_KEYS.summary, queryFn: () => loadSummary(services) });
  const { refetch } = query;

  // The window moves with the clock, so the figures can change without any write.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return query;
}
