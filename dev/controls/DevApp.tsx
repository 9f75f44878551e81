import { useEffect, useState } from 'react';

import { App } from '@/App';

import type { DevRuntime } from './createDevRuntime';
import { DevControls } from './DevControls';
import { readDevSettings, writeDevSettings, type DevSettings } from './devSettings';

interface DevAppProps {
  runtime: DevRuntime;
  areControlsOpen: boolean;
  onCloseControls: () => void;
}

/** Renders the app under the stored dev settings. */
export function DevApp({ runtime, areControlsOpen, onCloseControls }: DevAppProps) {
  const { services } = runtime;
  const [settings, setSettings] = useState<DevSettings | null>(null);

  useEffect(() => {
    void readDevSettings(runtime.services.storage).then((storedSettings) => {
      runtime.applySettings(storedSettings);
      setSettings(storedSettings);
    });
  }, [runtime]);

  if (!settings) return null;

  function saveSettings(nextSettings: DevSettings) {
    runtime.applySettings(nextSettings);
    setSettings(nextSettings);
    void writeDevSettings(services.storage, nextSettings);
  }

  return (
    <>
      {/* The key restarts the app when the clock changes, so that its timers use the new time. */}
      <App key={settings.clockOffsetMs} services={services} />
      {areControlsOpen && (
        <DevControls settings={settings} onChange={saveSettings} onClose={onCloseControls} />
      )}
    </>
  );
}
