import type { Settings } from '@/store/settings';

import { createRequiredContext } from './createRequiredContext';

export const [SettingsContext, useSettings] = createRequiredContext<{
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}>('SettingsContext');
