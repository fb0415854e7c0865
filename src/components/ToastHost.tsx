import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBILITY_MS = { success: 2500, error: 6000 };

/** A native modal covers the toast, so a dialog that stays open shows its errors inline instead. */
export function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ type, text1, isVisible, hide }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  const isError = type === 'error';
  const color = isError ? 'danger' : 'brand';
  if (!text1) return null;
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={[styles.toast, isError && styles.errorToast]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <AppText
        variant="small"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {text1}
      </AppText>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (parameters) => <ToastMessage {...parameters} />,
  error: (parameters) => <ToastMessage {...parameters} />,
};

/** Toasts appear over the title bar, clear of the timer button and of every footer. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.dialog,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
    boxShadow: cardShadow,
  },
  errorToast: {
    borderRadius: RADII.card,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  message: { flexShrink: 1 },
}));
