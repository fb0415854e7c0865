import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING } from '../styles/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card whose children are edge-to-edge rows with a divider between them. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        {Children.map(
          children,
          (row, index) => row && <View style={index > 0 && styles.divided}>{row}</View>,
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    boxShadow: cardShadow,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  rows: { borderRadius: RADII.card - 1, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
