import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 150 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalingPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ScalingPressable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: ScalingPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
