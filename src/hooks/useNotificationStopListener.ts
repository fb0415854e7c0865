import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useStopMutation } from './useTimerMutations';

/** Sends the notification's Stop action through the same mutation as the button. */
export function useNotificationStopListener(): void {
  const { notifier } = useServices();
  // Unlike `mutate`, `mutateAsync` is not dropped while an older response is still pending.
  const { mutateAsync: stop } = useStopMutation();

  useEffect(
    () =>
      notifier.subscribeToStop((eventId) => {
        // The mutation's onError handler reports the failure.
        stop({ eventId }).catch(() => undefined);
      }),
    [notifier, stop],
  );
}
