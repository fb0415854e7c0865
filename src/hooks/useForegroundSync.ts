import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../contexts/PreferencesContext';
import { useServices } from '../contexts/ServicesContext';
import { syncNotification } from '../services/notification';
import { useIsForeground } from './useIsForeground';

/** Refetches queries on foreground; syncs the notification then, at launch and on a new language. */
export function useForegroundSync(): void {
  const services = useServices();
  const { language } = usePreferences();
  const isForeground = useIsForeground();

  useEffect(() => {
    focusManager.setFocused(isForeground);
  }, [isForeground]);

  useEffect(() => {
    if (isForeground) void syncNotification(services);
  }, [services, isForeground, language]);
}
