import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppMark } from '../../../components/AppMark';
import { AppText } from '../../../components/AppText';
import { ScalingPressable } from '../../../components/ScalingPressable';
import { useTheme } from '../../../contexts/ThemeContext';
import { RADII, SPACING } from '../../../styles/theme';

const PULSE_SCALE = 1.06;
const PULSE_TIMING = { duration: 1400 };
const GLYPH_SIZE = 48;
const COMPACT_WINDOW_HEIGHT = 700;
const REGULAR_SIZE = { diameter: 180, ringWidth: 11, labelVariant: 'title' } as const;
const COMPACT_SIZE = { diameter: 140, ringWidth: 7, labelVariant: 'body' } as const;

interface TimerButtonProps {
  isRunning: boolean;
  onPress: () => void;
}

export function TimerButton({ isRunning, onPress }: TimerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isPulsing = !useReducedMotion() && isRunning;
  const ringScale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));

  useEffect(() => {
    ringScale.set(isPulsing ? withRepeat(withTiming(PULSE_SCALE, PULSE_TIMING), -1, true) : 1);
    return () => cancelAnimation(ringScale);
  }, [isPulsing, ringScale]);

  const label = t(isRunning ? 'record.stop' : 'record.start');
  const { diameter, ringWidth, labelVariant } = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const ringShape = { padding: ringWidth, borderRadius: RADII.full };
  const ringColor = { backgroundColor: `${isRunning ? colors.warning : colors.brand}16` };
  const fillColor = isRunning ? colors.stopFill : colors.startFill;

  return (
    <ScalingPressable
      label={label}
      onPress={onPress}
      style={[ringShape, !isCompact && styles.spaced]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, ringShape, ringColor, pulseStyle]} />
      <View style={[ringShape, ringColor]}>
        <View
          style={[styles.disc, { width: diameter, height: diameter, backgroundColor: fillColor }]}
        >
          <View style={styles.glyph}>
            {isRunning ? (
              <View style={[styles.stopSquare, { backgroundColor: colors.onFill }]} />
            ) : (
              <AppMark size={GLYPH_SIZE} color="onFill" />
            )}
          </View>
          <AppText
            variant={labelVariant}
            weight="semibold"
            color="onFill"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </View>
      </View>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.sm },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.full,
  },
  glyph: { height: GLYPH_SIZE, justifyContent: 'center' },
  stopSquare: { width: 34, height: 34, borderRadius: 9 },
});
