import type { AppShell } from '@/services/appShell';

import { version } from '../../package.json';

export interface FakeAppShell extends AppShell {
  languageCodes: string[];
  isSplashScreenVisible: boolean;
  backgroundColor: string | null;
}

export function createFakeAppShell(): FakeAppShell {
  const appShell: FakeAppShell = {
    version,
    languageCodes: ['en'],
    isSplashScreenVisible: true,
    backgroundColor: null,
    getLanguageCodes: () => appShell.languageCodes,
    hideSplashScreen() {
      appShell.isSplashScreenVisible = false;
    },
    setBackgroundColor(color) {
      appShell.backgroundColor = color;
    },
  };
  return appShell;
}
