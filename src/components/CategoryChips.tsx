import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES, type Category } from '../domain/noiseEvent';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../styles/theme';
import { AppText } from './AppText';
import { CATEGORY_ICONS } from './categoryIcons';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';

interface CategoryChipsProps {
  label: string;
  selectedCategory: Category;
  onSelect: (category: Category) => void;
  isCentered?: boolean;
}

export function CategoryChips({
  label,
  selectedCategory,
  onSelect,
  isCentered = false,
}: CategoryChipsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isCentered && styles.centered]}
    >
      {CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        const color = isSelected ? 'brand' : 'textParagraph';
        return (
          <ScalingPressable
            key={category}
            role="radio"
            label={t(`categories.${category}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(category)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Icon name={CATEGORY_ICONS[category]} size={16} color={color} />
              <AppText variant="small" color={color}>
                {t(`categories.${category}`)}
              </AppText>
            </View>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  centered: { justifyContent: 'center' },
  target: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the added border width, so that selecting a chip moves no other.
  selectedChip: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
