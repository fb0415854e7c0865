import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../styles/theme';
import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';

const ThemeContext = createContext<Theme>(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemUi, logError } = useServices();
  const { appearance } = usePreferences();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'automatic' ? systemColorScheme : appearance];

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  useEffect(() => {
    systemUi.setBackgroundColor(theme.colors.background).catch(logError);
  }, [systemUi, logError, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
