import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import { ArticleScreen } from '../screens/ArticleScreen';
import { EventFormScreen } from '../screens/EventFormScreen';
import { EventListScreen } from '../screens/EventListScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { Theme } from '../styles/theme';
import type { StackRoutes } from './routes';
import { StaleEventLayout } from './StaleEventLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <StaleEventLayout state={state}>{children}</StaleEventLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EventList" component={EventListScreen} />
        <Stack.Screen
          name="EventForm"
          component={EventFormScreen}
          // Other parameters push a second form instead of replacing unsaved input in the first.
          getId={({ params }) => `${params.eventId}:${params.isClosing}`}
        />
        <Stack.Screen
          name="Article"
          component={ArticleScreen}
          getId={({ params }) => params.articleId}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
