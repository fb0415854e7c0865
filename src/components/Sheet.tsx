import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING } from '../styles/theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal panel at the bottom of the screen, within reach of the thumb. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AppModal onRequestClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top + SPACING.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              label={t('common.close')}
              icon="close"
              color="textParagraph"
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {children}
          </ScrollView>
        </View>
      </View>
    </AppModal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.xl,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.lg },
}));
