import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/theme';

interface FieldRowProps extends PropsWithChildren {
  label: string;
  caption?: string;
}

export function FieldRow({ label, caption, children }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View>
        <AppText weight="semibold">{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textCaption">
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  controls: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
