import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface DialerFailureDialogProps {
  phoneNumber: string;
  onClose: () => void;
}

export function DialerFailureDialog({ phoneNumber, onClose }: DialerFailureDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="call-outline"
      tone="danger"
      title={t('guide.dialerFailedTitle', { phoneNumber })}
      message={t('guide.dialerFailedMessage')}
      onClose={onClose}
    />
  );
}
