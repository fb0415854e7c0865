import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';

/** The layout and pressed state of every row that starts with an icon tile. */
export const useRowStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: colors.divider },
}));
