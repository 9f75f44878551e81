import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** The native application around the React tree. */
export interface AppShell {
  version: string;
  /** ISO 639 codes of the phone's languages, most preferred first. */
  getLanguageCodes(): string[];
  hideSplashScreen(): void;
  setBackgroundColor(color: string): void;
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createAppShell(): AppShell {
  void SplashScreen.preventAutoHideAsync();
  return {
    version: Constants.expoConfig?.version ?? '',
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    hideSplashScreen: SplashScreen.hide,
    setBackgroundColor: (color) => void setBackgroundColorAsync(color),
  };
}
