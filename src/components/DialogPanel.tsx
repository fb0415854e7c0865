import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface DialogPanelProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** A centred card on a scrim that fills its parent. */
export function DialogPanel({ icon, tone, title, message, children }: DialogPanelProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View style={[styles.panel, { marginTop: top, marginBottom: bottom }]}>
          <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
            <Icon name={icon} size={28} color={tone} />
          </View>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color="textParagraph" isCentered>
            {message}
          </AppText>
          <View style={styles.controls}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  panel: {
    width: '100%',
    maxWidth: 350,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.full,
  },
  controls: { marginTop: SPACING.sm, gap: SPACING.sm },
}));
