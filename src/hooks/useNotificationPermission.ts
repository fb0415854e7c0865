import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { requestNotificationPermissionOnce, syncNotification } from '../services/notification';
import { QUERY_KEYS } from './queryClient';

export function useIsNotificationDenied(): boolean {
  const { notifier } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEYS.notificationPermission,
    queryFn: () => notifier.getPermission(),
  });
  return permission === 'denied';
}

/** Returns a function that asks for permission if it was never asked, then posts. Never rejects. */
export function useNotificationRequest(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async function requestNotification() {
    if (!(await requestNotificationPermissionOnce(services))) return;
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.notificationPermission });
    await syncNotification(services);
  };
}

/** Returns a function that opens the app's page in the system settings. */
export function useSystemSettingsLink(): () => void {
  const { notifier } = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => notifier.openSystemSettings(),
    onError: () => showToast('error', t('settings.openSystemSettingsFailed')),
  }).mutate;
}
