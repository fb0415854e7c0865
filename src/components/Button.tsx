import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import {
  DISABLED_OPACITY,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onBrand', fill: 'brand' },
  secondary: { text: 'brand', fill: 'surface', border: 'divider' },
  neutral: { text: 'textPrimary', fill: 'surface', border: 'divider' },
  danger: { text: 'onFill', fill: 'dangerFill' },
  dangerText: { text: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <ScalingPressable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={text} />}
      <AppText
        weight="semibold"
        color={text}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
