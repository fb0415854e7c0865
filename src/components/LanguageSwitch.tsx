import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LANGUAGES, type Language } from '../domain/settings';
import { createStyleHook } from '../styles/createStyleHook';
import { DISABLED_OPACITY, RADII, SPACING, TOUCH_TARGET_SIZE } from '../styles/theme';
import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';

const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };

interface LanguageSwitchProps {
  label: string;
  selectedLanguage: Language;
  onChange: (language: Language) => void;
  isDisabled?: boolean;
}

export function LanguageSwitch({
  label,
  selectedLanguage,
  onChange,
  isDisabled = false,
}: LanguageSwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isDisabled && styles.disabled]}
    >
      <View style={styles.track} />
      {LANGUAGES.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <ScalingPressable
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              if (!isSelected) onChange(language);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="small"
                weight="semibold"
                color={isSelected ? 'onBrand' : 'textParagraph'}
                maxFontSizeMultiplier={1.3}
              >
                {LANGUAGE_NAMES[language]}
              </AppText>
            </View>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  target: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: 7 },
  segment: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input - 3,
  },
  selectedSegment: { backgroundColor: colors.brand },
}));
