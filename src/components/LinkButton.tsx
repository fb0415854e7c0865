import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, SPACING, TOUCH_TARGET_SIZE, type ColorName } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Underlined and aligned with the text above it, whose colour it shares. */
  isInline?: boolean;
  isDisabled?: boolean;
}

export function LinkButton({
  label,
  onPress,
  color = 'brand',
  leadingIcon,
  trailingIcon,
  isInline = false,
  isDisabled = false,
}: LinkButtonProps): ReactNode {
  return (
    <ScalingPressable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.link, isInline && styles.inline, isDisabled && styles.disabled]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <AppText
        variant="small"
        weight="semibold"
        color={color}
        style={[styles.label, isInline && styles.underlined]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  inline: { justifyContent: 'flex-start' },
  underlined: { textDecorationLine: 'underline' },
  disabled: { opacity: DISABLED_OPACITY },
});
