import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LaunchGate } from './components/LaunchGate';
import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { createQueryClient } from './hooks/queryClient';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/types';

export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.logError));

  // Not straight after sharing: on Android the receiving app may still be reading the file.
  useEffect(() => {
    services.sharing.deleteSharedFiles().catch(services.logError);
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <PreferencesProvider>
                <ThemeProvider>
                  <LaunchGate>
                    <RenderErrorBoundary>
                      <RootNavigator />
                    </RenderErrorBoundary>
                    <ToastHost />
                  </LaunchGate>
                </ThemeProvider>
              </PreferencesProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
