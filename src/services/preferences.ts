import { APPEARANCES, LANGUAGES, type Language, type Preferences } from '../domain/settings';
import type { AppServices } from './types';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

async function readPreference(
  services: AppServices,
  key: keyof Preferences,
): Promise<string | null> {
  try {
    return await services.preferenceStore.getItem(key);
  } catch (error) {
    // An unreadable preference must not block the launch.
    services.logError(error);
    return null;
  }
}

/** The language comes from the device until the user chooses one. */
export async function loadPreferences(services: AppServices): Promise<Preferences> {
  const [storedLanguage, storedAppearance] = await Promise.all([
    readPreference(services, 'language'),
    readPreference(services, 'appearance'),
  ]);
  return {
    language: [storedLanguage, ...services.getDeviceLanguageCodes()].find(isLanguage) ?? 'en',
    appearance: APPEARANCES.find((appearance) => appearance === storedAppearance) ?? 'automatic',
  };
}

export async function savePreferences(
  { preferenceStore }: AppServices,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await preferenceStore.setItem(key, value);
  }
}
