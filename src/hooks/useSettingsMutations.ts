import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { useTimerState } from '../contexts/TimerStateContext';
import type { Preferences, Settings } from '../domain/settings';
import { deleteAllData, loadEventCount } from '../services/deleteAllData';
import { savePreferences } from '../services/preferences';
import { updateSettings } from '../services/settings';
import { QUERY_KEYS } from './queryClient';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useNotificationRequest } from './useNotificationPermission';
import { useRecordRefresh } from './useRecordRefresh';
import { useWriteErrorHandler } from './useWriteErrorHandler';

export function usePreferencesMutation(): UseMutationResult<void, Error, Partial<Preferences>> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Preferences>) => savePreferences(services, changes),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.preferences }),
    onError: useWriteErrorHandler(),
  });
}

export function useSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  const services = useServices();
  const { openEvent } = useTimerState();
  const refreshRecord = useRecordRefresh();
  const requestNotification = useNotificationRequest();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(services, changes),
    onSuccess: (_result, changes) => {
      // An event that started while the setting was off has not asked for permission.
      if (changes.notificationsOn && openEvent) void requestNotification();
      return refreshRecord();
    },
    onError: useWriteErrorHandler(),
  });
}

export function useEventCount(): UseQueryResult<number> {
  const services = useServices();
  return useQuery({ queryKey: QUERY_KEYS.eventCount, queryFn: () => loadEventCount(services) });
}

export function useDeleteAllMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshRecord = useRecordRefresh();
  return useExclusiveMutation({
    mutationFn: () => deleteAllData(services),
    onSuccess: async () => {
      await refreshRecord();
      // A reset remounts every screen, which drops the letter text that is held in state.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast('success', t('deleteAll.done'));
    },
  });
}
