import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import type { BackupError } from '../../../domain/backup';
import type { ClosedEvent } from '../../../domain/noiseEvent';
import { useRestoreMutation } from '../../../hooks/useBackup';
import type { RestoreCounts } from '../../../services/backup';

interface RestoreDialogProps {
  events: ClosedEvent[];
  expectedCounts: RestoreCounts;
  onClose: () => void;
}

/** Asks for confirmation, then reports the result. With nothing to add, it only reports. */
export function RestoreDialog({ events, expectedCounts, onClose }: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const restore = useRestoreMutation();
  const { addedCount, skippedCount } = restore.data ?? expectedCounts;

  if (restore.isSuccess || addedCount === 0) {
    return (
      <Dialog
        icon="checkmark"
        tone="brand"
        title={t(addedCount === 0 ? 'backup.nothingAddedTitle' : 'backup.doneTitle')}
        message={t('backup.result', { addedCount, skippedCount })}
        onClose={onClose}
      >
        {skippedCount > 0 && <Notice tone="brand" message={t('backup.skipReason')} />}
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="download-outline"
      tone="brand"
      title={t('backup.confirmTitle', { count: addedCount })}
      message={t('backup.confirmMessage')}
      confirmAction={{ label: t('backup.confirm'), onPress: () => restore.mutate(events) }}
      errorMessage={restore.isError ? t('errors.writeFailed') : undefined}
      isBusy={restore.isPending}
      onClose={onClose}
    >
      {skippedCount > 0 && (
        <Notice tone="brand" message={t('backup.willSkip', { count: skippedCount })} />
      )}
    </Dialog>
  );
}

interface RestoreErrorDialogProps {
  error: BackupError | { code: 'unreadable' };
  onClose: () => void;
}

export function RestoreErrorDialog({ error, onClose }: RestoreErrorDialogProps): ReactNode {
  const { t } = useTranslation();
  const cause =
    error.code === 'invalidEvent'
      ? t('backup.errors.invalidEvent', { eventNumber: error.eventNumber })
      : t(`backup.errors.${error.code}`);
  return (
    <Dialog
      icon="alert-circle-outline"
      tone="danger"
      title={t('backup.failedTitle')}
      message={cause}
      onClose={onClose}
    >
      <Notice tone="brand" message={t('backup.unchanged')} />
    </Dialog>
  );
}
