import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import { SettingsContext } from '@/hooks/useSettings';
import { loadSettings, storeSettings, type Settings } from '@/store/settings';

/** Renders nothing until the settings are read, so the first screen has the right theme. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void loadSettings(storage).then(setSettings);
  }, [storage]);

  const value = useMemo(
    () =>
      settings && {
        settings,
        async updateSettings(changes: Partial<Settings>) {
          const updatedSettings = { ...settings, ...changes };
          setSettings(updatedSettings);
          await storeSettings(storage, updatedSettings);
        },
      },
    [settings, storage],
  );

  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}
