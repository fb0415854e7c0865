import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput';
import { Dialog } from '../../../components/Dialog';
import { isDeleteConfirmation } from '../../../domain/deleteConfirmation';
import { useDeleteAllMutation, useEventCount } from '../../../hooks/useSettingsMutations';

export function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: eventCount, isPending } = useEventCount();
  const deletion = useDeleteAllMutation();
  const [confirmationText, setConfirmationText] = useState('');
  if (isPending) return null;

  const events = eventCount
    ? t('common.eventCount', { count: eventCount })
    : t('deleteAll.allEvents');
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('deleteAll.title')}
      message={t('deleteAll.message', { events })}
      confirmAction={{
        label: t('common.delete'),
        isDisabled: !isDeleteConfirmation(confirmationText),
        onPress: deletion.mutate,
      }}
      errorMessage={deletion.isError ? t('errors.deleteFailed') : undefined}
      isBusy={deletion.isPending}
      onClose={onClose}
    >
      <AppTextInput
        label={t('deleteAll.inputLabel')}
        placeholder={t('deleteAll.inputLabel')}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        style={styles.input}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center' } });
