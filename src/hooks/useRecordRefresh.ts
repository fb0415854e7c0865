import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { syncNotification } from '../services/notification';
import { QUERY_KEYS } from './queryClient';

/** Returns the function to call after any write to the events or the settings. */
export function useRecordRefresh(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async function refreshRecord() {
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.record });
    void syncNotification(services);
  };
}
