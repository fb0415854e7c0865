import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePreferences } from '../contexts/PreferencesContext';
import { useTheme } from '../contexts/ThemeContext';
import type { Language } from '../domain/settings';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../styles/theme';
import { selectFontFamily, useTextSize } from '../styles/typography';

interface AppTextInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  /** The language of the text, where it can differ from the app's. */
  language?: Language;
  hasBorder?: boolean;
  hasError?: boolean;
}

export function AppTextInput({
  label,
  language,
  hasBorder = true,
  hasError = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { language: appLanguage } = usePreferences();
  const { fontSize, lineHeight } = useTextSize('paragraph');
  // The font is fixed while the input has focus: changing it can interrupt IME composition.
  const [valueAtFocus, setValueAtFocus] = useState<string | null>(null);
  const fontFamily = selectFontFamily(
    language ?? appLanguage,
    'regular',
    valueAtFocus ?? inputProps.value,
  );

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textCaption}
      cursorColor={colors.brand}
      keyboardAppearance={colorScheme}
      allowFontScaling={false}
      // A multiline input grows with its text, so that the screen can scroll to its caret.
      scrollEnabled={!inputProps.multiline}
      onFocus={() => setValueAtFocus(inputProps.value)}
      onBlur={() => setValueAtFocus(null)}
      style={[
        styles.input,
        { fontFamily, fontSize },
        inputProps.multiline && [styles.multiline, { lineHeight }],
        hasBorder && styles.bordered,
        valueAtFocus !== null && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    color: colors.textPrimary,
    includeFontPadding: false,
  },
  multiline: {
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  bordered: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
}));
