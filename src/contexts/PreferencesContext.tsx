import { useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Preferences } from '../domain/settings';
import { QUERY_KEYS } from '../hooks/queryClient';
import { I18N_INSTANCES } from '../i18n';
import { loadPreferences } from '../services/preferences';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const PreferencesContext = createContext<Preferences | null>(null);

/** Renders nothing, behind the splash screen, until the preferences have loaded. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { data: preferences } = useQuery({
    queryKey: QUERY_KEYS.preferences,
    queryFn: () => loadPreferences(services),
  });
  if (!preferences) return null;
  return (
    <PreferencesContext value={preferences}>
      <I18nextProvider i18n={I18N_INSTANCES[preferences.language]}>{children}</I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
