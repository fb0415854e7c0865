import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { THEMES, type Theme } from './theme';

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
