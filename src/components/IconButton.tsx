import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE, type ColorName } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

export function IconButton({ label, icon, color, onPress }: IconButtonProps): ReactNode {
  return (
    <ScalingPressable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
