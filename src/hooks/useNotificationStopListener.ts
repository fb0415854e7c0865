import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { useStopMutation } from './useTimerMutations';

/** Sends the notification's Stop action through the same mutation as the button. */
export function useNotificationStopListener(): void {
  const { notifier } = useServices();
  const { t } = useTranslation();
  // Unlike `mutate`, `mutateAsync` is not dropped while an older response is still pending.
  const { mutateAsync: stop } = useStopMutation();

  useEffect(
    () =>
      notifier.subscribeToStop((eventId) => {
        stop({ eventId }).then(
          // Record, which shows "Saved", may not be the visible screen.
          ({ status }) => {
            if (status === 'stopped') showToast('success', t('eventForm.saved'));
          },
          // The mutation's onError handler reports the failure.
          () => undefined,
        );
      }),
    [notifier, stop, t],
  );
}
