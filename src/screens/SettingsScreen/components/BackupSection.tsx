import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTheme } from '../../../contexts/ThemeContext';
import { useBackupInspection, useBackupSharing } from '../../../hooks/useBackup';
import { RestoreDialog, RestoreErrorDialog } from './RestoreDialog';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sharing = useBackupSharing();
  const inspection = useBackupInspection();
  const isBusy = sharing.isPending || inspection.isPending;
  const spinner = <ActivityIndicator color={colors.brand} />;

  return (
    <Section title={t('backup.title')}>
      <RowCard>
        <ListRow
          icon="share-outline"
          title={t('backup.save')}
          subtitle={t(sharing.isPending ? 'backup.saving' : 'backup.saveDetail')}
          accessory={sharing.isPending && spinner}
          aria-busy={sharing.isPending}
          disabled={isBusy}
          onPress={sharing.mutate}
        />
        <ListRow
          icon="download-outline"
          title={t('backup.restore')}
          subtitle={t(inspection.isPending ? 'backup.checking' : 'backup.restoreDetail')}
          accessory={inspection.isPending && spinner}
          aria-busy={inspection.isPending}
          disabled={isBusy}
          onPress={inspection.mutate}
        />
      </RowCard>
      {inspection.isError && (
        <RestoreErrorDialog error={{ code: 'unreadable' }} onClose={inspection.reset} />
      )}
      {inspection.data?.status === 'invalid' && (
        <RestoreErrorDialog error={inspection.data.error} onClose={inspection.reset} />
      )}
      {inspection.data?.status === 'valid' && (
        <RestoreDialog
          events={inspection.data.events}
          expectedCounts={inspection.data.counts}
          onClose={inspection.reset}
        />
      )}
    </Section>
  );
}
