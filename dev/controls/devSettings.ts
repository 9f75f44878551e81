import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { LocationMode } from '../fakes/fakeLocation';

const STORAGE_KEY = 'devSettings';

export interface DevSettings {
  /** Added to the system time. */
  clockOffsetMs: number;
  isOffline: boolean;
  locationMode: LocationMode;
}

const DEFAULT_SETTINGS: DevSettings = {
  clockOffsetMs: 0,
  isOffline: false,
  locationMode: 'granted',
};

export async function readDevSettings(storage: KeyValueStorage): Promise<DevSettings> {
  const json = await storage.getItem(STORAGE_KEY);
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<DevSettings>) };
}

export function writeDevSettings(storage: KeyValueStorage, settings: DevSettings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
