import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/theme';
import { AppModal } from './AppModal';
import { Button } from './Button';
import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { ErrorNotice } from './ErrorNotice';
import type { Action } from './Notice';

interface DialogProps extends DialogPanelProps {
  /** Without it, the dialog only informs and has a single Close button. */
  confirmAction?: Action & { isDisabled?: boolean };
  cancelLabel?: string;
  errorMessage?: string;
  /** While true, the dialog can be neither confirmed nor closed. */
  isBusy?: boolean;
  onClose: () => void;
}

export function Dialog({
  confirmAction,
  cancelLabel,
  errorMessage,
  isBusy = false,
  onClose,
  children,
  ...panelProps
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppModal
      onRequestClose={() => {
        if (!isBusy) onClose();
      }}
    >
      <DialogPanel {...panelProps}>
        {children}
        {errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t(confirmAction ? 'common.cancel' : 'common.close')}
            variant="neutral"
            isDisabled={isBusy}
            onPress={onClose}
            style={styles.button}
          />
          {confirmAction && (
            <Button
              {...confirmAction}
              variant={panelProps.tone === 'danger' ? 'danger' : 'primary'}
              isBusy={isBusy}
              style={styles.button}
            />
          )}
        </View>
      </DialogPanel>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  // Equal halves, which stack when a label is wider than its half.
  button: { flexGrow: 1, minWidth: '48%' },
});
