import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { useWindowDimensions } from 'react-native';
import type { Language } from '../domain/settings';
import { containsJapanese } from '../i18n';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansJP_400Regular,
  NotoSansJP_600SemiBold,
};

export type FontWeight = 'regular' | 'semibold';
type FontFamily = keyof typeof FONT_ASSETS;

const FONT_FAMILIES: Record<Language, Record<FontWeight, FontFamily>> = {
  en: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' },
  ja: { regular: 'NotoSansJP_400Regular', semibold: 'NotoSansJP_600SemiBold' },
};

/** Japanese `text` always gets the Japanese font: a system fallback may draw Chinese glyph forms. */
export function selectFontFamily(language: Language, weight: FontWeight, text = ''): FontFamily {
  return FONT_FAMILIES[containsJapanese(text) ? 'ja' : language][weight];
}

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The upper limit for the system's text size multiplier. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular', maxScale: 2 },
  small: { fontSize: 14, lineHeight: 21, weight: 'regular', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 2 },
  paragraph: { fontSize: 16, lineHeight: 26, weight: 'regular', maxScale: 2 },
  heading: { fontSize: 18, lineHeight: 26, weight: 'semibold', maxScale: 1.8 },
  title: { fontSize: 20, lineHeight: 28, weight: 'semibold', maxScale: 1.6 },
  headline: { fontSize: 24, lineHeight: 34, weight: 'semibold', maxScale: 1.5 },
  display: { fontSize: 30, lineHeight: 38, weight: 'semibold', maxScale: 1.2 },
  timer: { fontSize: 52, lineHeight: 62, weight: 'regular', maxScale: 1 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Applies the system's text size up to a limit, for use with `allowFontScaling={false}`. Android's
 * own `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function useTextSize(
  variant: TextVariant,
  maxScaleOverride?: number | null,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(useWindowDimensions().fontScale, maxScaleOverride ?? maxScale);
  return { fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}
