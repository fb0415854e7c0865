import { getCalendars, getLocales } from 'expo-localization';
import { isSupportedTimeZone } from '../domain/localTime';
import type { Clock } from '../services/types';

export const systemClock: Clock = {
  getCurrentTimeMs: () => Date.now(),
  getTimeZone() {
    // getCalendars asks the system on every call, whereas Intl's default zone can be outdated.
    const { timeZone } = getCalendars()[0];
    // The system can report an id that Intl rejects, such as GMT+09:00.
    return timeZone && isSupportedTimeZone(timeZone)
      ? timeZone
      : new Intl.DateTimeFormat().resolvedOptions().timeZone;
  },
};

export function getDeviceLanguageCodes(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
