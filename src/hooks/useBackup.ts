import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import type { ClosedEvent } from '../domain/noiseEvent';
import {
  pickBackup,
  restoreEvents,
  shareBackup,
  type BackupInspection,
  type RestoreCounts,
} from '../services/backup';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useRecordRefresh } from './useRecordRefresh';

export function useBackupSharing(): UseMutationResult<unknown, Error, void> {
  const services = useServices();
  const { t } = useTranslation();
  return useExclusiveMutation({
    mutationFn: () => shareBackup(services),
    onSuccess: (result) => {
      if (result === 'no-events') showToast('error', t('backup.nothingToSave'));
    },
    onError: () => showToast('error', t('sharing.shareFailed')),
  });
}

export function useBackupInspection(): UseMutationResult<BackupInspection | null, Error, void> {
  const services = useServices();
  return useExclusiveMutation({ mutationFn: () => pickBackup(services) });
}

export function useRestoreMutation(): UseMutationResult<RestoreCounts, Error, ClosedEvent[]> {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: (events: ClosedEvent[]) => restoreEvents(services, events),
    onSuccess: useRecordRefresh(),
  });
}
