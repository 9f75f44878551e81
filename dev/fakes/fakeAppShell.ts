import type { AppShell } from '@/services/appShell';

import { version } from '../../package.json';

export interface FakeAppShell extends AppShell {
  languageCodes: string[];
  isSplashScreenVisible: boolean;
  backgroundColor: string | null;
  colorScheme: string;
}

export function createFakeAppShell(): FakeAppShell {
  const appShell: FakeAppShell = {
    version,
    languageCodes: ['en'],
    isSplashScreenVisible: true,
    backgroundColor: null,
    colorScheme: 'unspecified',
    getLanguageCodes: () => appShell.languageCodes,
    hideSplashScreen() {
      appShell.isSplashScreenVisible = false;
    },
    setColorScheme(colorScheme) {
      appShell.colorScheme = colorScheme;
    },
    setBackgroundColor(color) {
      appShell.backgroundColor = color;
    },
  };
  return appShell;
}
