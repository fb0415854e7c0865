import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from '../services/types';

/** Keeps the splash screen visible from this call until `hideSplashScreen`. */
export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'automatic' ? 'unspecified' : appearance),
    setBackgroundColor: setBackgroundColorAsync,
    hideSplashScreen: SplashScreen.hide,
  };
}
