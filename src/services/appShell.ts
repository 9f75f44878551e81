import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** The native application around the React tree. */
export interface AppShell {
  version: string;
  /** ISO 639 codes of the phone's languages, most preferred first. */
  getLanguageCodes(): string[];
  hideSplashScreen(): void;
  setBackgroundColor(color: string): void;
  /** Applies to system views too, such as the share sheet. `unspecified` follows the phone. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createAppShell(): AppShell {
  void SplashScreen.preventAutoHideAsync();
  return {
    version: Constants.expoConfig?.version ?? '',
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    hideSplashScreen: SplashScreen.hide,
    setColorScheme: Appearance.setColorScheme,
    setBackgroundColor: (color) => void setBackgroundColorAsync(color),
  };
}
