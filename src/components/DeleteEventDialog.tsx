import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../contexts/PreferencesContext';
import type { NoiseEvent } from '../domain/noiseEvent';
import { useEventDeletion } from '../hooks/useEventMutations';
import { formatEventDateAndTime } from '../i18n/eventFormat';
import { Dialog } from './Dialog';

interface DeleteEventDialogProps {
  event: NoiseEvent;
  /** Called after a deletion and after Cancel. */
  onClose: () => void;
}

export function DeleteEventDialog({ event, onClose }: DeleteEventDialogProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const deletion = useEventDeletion();
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('events.deleteTitle')}
      message={t('events.deleteMessage', { time: formatEventDateAndTime(event, language) })}
      confirmAction={{
        label: t('common.delete'),
        onPress: () => deletion.mutate(event.id, { onSuccess: onClose }),
      }}
      errorMessage={deletion.isError ? t('errors.deleteFailed') : undefined}
      isBusy={deletion.isPending}
      onClose={onClose}
    />
  );
}
