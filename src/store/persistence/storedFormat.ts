import { createMigrate, type MigrationManifest, type PersistState } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { RootState } from '../types';
import { ShardedStorage, type Snapshot } from './shardedStorage';

export const FORMAT_VERSION = 1;

/** The entry with key N converts a stored state from format N - 1 to format N. */
const MIGRATIONS: MigrationManifest = {};

export const STORED_SLICES = ['records', 'preferences', 'pullProgress'] as const;

export type StoredState = Pick<RootState, (typeof STORED_SLICES)[number]> & {
  _persist: PersistState;
};

/** Shard lengths keep a value under 1 MB when every field of every item has its maximum size. */
const DEFAULT_SHARD_LENGTH = 200;
const SHARD_LENGTHS: Record<string, number> = { documents: 8, lastImportTripIds: 2000 };

export function createAccountStorage(storage: KeyValueStorage, userId: string): ShardedStorage {
  return new ShardedStorage(
    storage,
    `accounts/${encodeURIComponent(userId)}/`,
    (listName) => SHARD_LENGTHS[listName] ?? DEFAULT_SHARD_LENGTH,
  );
}

export function toSnapshot({ records, preferences, ...otherSlices }: StoredState): Snapshot {
  const { lastImportTripIds, ...otherPreferences } = preferences;
  return {
    header: { ...otherSlices, preferences: otherPreferences },
    lists: { ...records, lastImportTripIds },
  };
}

/** The stored state is from a later version of the app, and this version would damage it. */
export class NewerFormatError extends Error {}

function checkFormatVersion(header: Partial<StoredState>): void {
  const version = header._persist?.version;
  const message = `Stored format version is ${version}, expected at most ${FORMAT_VERSION}`;
  if (typeof version !== 'number') throw new Error(message);
  if (version > FORMAT_VERSION) throw new NewerFormatError(message);
}

/** Resolves to undefined if nothing is stored. Migrates an older format and rejects a newer one. */
export async function readStoredState(storage: ShardedStorage): Promise<StoredState | undefined> {
  const snapshot = await storage.read(checkFormatVersion);
  if (!snapshot) return undefined;
  const header = snapshot.header as Partial<StoredState>;
  const { lastImportTripIds, ...records } = snapshot.lists;
  const state = { ...header, records, preferences: { ...header.preferences, lastImportTripIds } };
  return (await createMigrate(MIGRATIONS)(state as StoredState, FORMAT_VERSION)) as StoredState;
}
