import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { TimerStateContext } from '../contexts/TimerStateContext';
import { UnsupportedSchemaError } from '../database/migrations';
import { QUERY_KEYS } from '../hooks/queryClient';
import { useForegroundSync } from '../hooks/useForegroundSync';
import { loadTimerState } from '../services/timer';
import { FONT_ASSETS } from '../styles/typography';
import { ErrorView } from './ErrorView';

/** Keeps the splash screen until the fonts and the timer state have loaded or failed. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const {
    data: timerState,
    error,
    refetch,
  } = useQuery({
    queryKey: QUERY_KEYS.timerState,
    queryFn: () => loadTimerState(services),
  });
  useForegroundSync();

  // After a font error the app runs in the system font.
  const isReady =
    (areFontsLoaded || fontError !== null) && (timerState !== undefined || error !== null);

  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if (!timerState) {
    const isNewerSchema = error instanceof UnsupportedSchemaError;
    return (
      <ErrorView
        title={t('errors.launchTitle')}
        message={t(isNewerSchema ? 'errors.newerSchemaMessage' : 'errors.launchMessage')}
        onRetry={() => void refetch()}
      />
    );
  }
  return <TimerStateContext value={timerState}>{children}</TimerStateContext>;
}
