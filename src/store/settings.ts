import { object, type InferType } from 'yup';

import { createEnumField } from '@/domain/records/fields';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const SETTINGS_KEY = 'settings';

export const APPEARANCES = ['SYSTEM', 'LIGHT', 'DARK'] as const;
export const LANGUAGE_SETTINGS = ['SYSTEM', 'en', 'fr'] as const;

/** Settings of the phone rather than of an account: they also apply before sign-in. */
const settingsSchema = object({
  appearance: createEnumField(APPEARANCES).default('SYSTEM'),
  language: createEnumField(LANGUAGE_SETTINGS).default('SYSTEM'),
});

export type Settings = InferType<typeof settingsSchema>;

/** Unreadable settings give the defaults, so that they never keep the user from a crossing. */
export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.validateSync(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return settingsSchema.getDefault();
  }
}

export function storeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
