import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePreferences } from '../contexts/PreferencesContext';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/theme';
import {
  selectFontFamily,
  TEXT_VARIANTS,
  useTextSize,
  type FontWeight,
  type TextVariant,
} from '../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** Sets times and figures in tabular digits, and in Inter unless they contain Japanese. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'textPrimary',
  isCentered = false,
  isNumeric = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = usePreferences();
  const { fontSize, lineHeight } = useTextSize(variant, maxFontSizeMultiplier);
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  const fontFamily = selectFontFamily(isNumeric ? 'en' : language, weight, text);
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily, fontSize, color: colors[color], includeFontPadding: false },
        // With a fixed line height, adjustsFontSizeToFit can shrink text to 4 points on iOS.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        isCentered && { textAlign: 'center' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
