import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII } from '../styles/theme';

interface CardSegmentProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's share of a card, for virtualised lists, which cannot wrap their rows in one view. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, lastRowShadow }) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: lastRowShadow,
  },
}));
