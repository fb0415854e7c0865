import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  isProminent?: boolean;
}

export function Section({ title, detail, isProminent = false, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={isProminent ? 'heading' : 'small'}
          weight="semibold"
          color={isProminent ? 'textPrimary' : 'textParagraph'}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant={isProminent ? 'small' : 'caption'} color="textCaption">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
