import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';

/** Returns the `onError` handler that tells the user that a write failed. */
export function useWriteErrorHandler(): () => void {
  const { t } = useTranslation();
  return () => showToast('error', t('errors.writeFailed'));
}
