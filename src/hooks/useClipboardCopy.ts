import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { useExclusiveMutation } from './useExclusiveMutation';

/** Returns a function that copies text and reports the outcome in a toast. */
export function useClipboardCopy(): (text: string) => void {
  const services = useServices();
  const { t } = useTranslation();
  const copy = useExclusiveMutation({
    mutationFn: (text: string) => services.copyToClipboard(text),
    onSuccess: () => showToast('success', t('sharing.copied')),
    onError: () => showToast('error', t('sharing.copyFailed')),
  });
  return copy.mutate;
}
