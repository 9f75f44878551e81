import type { UnknownAction } from '@reduxjs/toolkit';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type VersionedRecord,
} from '@/domain/records/collections';

import { pushSettled, recordsPulled, recordsSaved } from './actions';
import { updateRecords } from './recordList';
import type { RecordsState, StoredRecord } from './types';
import { createLiveVersion, hasPrecedence } from './versions';

const initialState = Object.fromEntries(
  COLLECTION_NAMES.map((name): [CollectionName, StoredRecord[]] => [name, []]),
) as RecordsState;

/** A plain reducer: Immer's drafting and freezing cost too much on thousands of records. */
export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (recordsSaved.match(action)) {
    const { changes, savedAt } = action.payload;
    return mapCollections(state, (records, name) => {
      const upserted = upsertRecords(records, name, changes.upsert?.[name] ?? [], savedAt);
      return removeRecords(upserted, changes.remove?.[name] ?? [], savedAt);
    });
  }

  if (recordsPulled.match(action)) {
    const { collectionName, records: remoteRecords } = action.payload;
    return mapCollections(state, (records, name) =>
      name === collectionName ? updateRecords(records, remoteRecords, mergeRemoteRecord) : records,
    );
  }

  if (pushSettled.match(action)) {
    const { versions, syncState } = action.payload;
    return mapCollections(state, (records, name) =>
      updateRecords(
        records,
        versions.filter((version) => version.collectionName === name),
        // A record that was edited or pulled during the push keeps its state.
        (version, current) =>
          current?.updatedAt === version.updatedAt &&
          current.syncState !== 'SYNCED' &&
          current.syncState !== syncState
            ? { ...current, syncState }
            : undefined,
      ),
    );
  }

  return state;
}

/** Returns `state` itself if `update` changed no collection. */
function mapCollections(
  state: RecordsState,
  update: (records: StoredRecord[], name: CollectionName) => StoredRecord[],
): RecordsState {
  let result = state;
  for (const name of COLLECTION_NAMES) {
    const records = update(state[name], name);
    if (records !== state[name]) result = { ...result, [name]: records };
  }
  return result;
}

/** The result is later than the edited version even if this phone's clock is slow. */
function getNextUpdatedAt(current: StoredRecord | undefined, savedAt: number): number {
  return current ? Math.max(savedAt, current.updatedAt + 1) : savedAt;
}

function upsertRecords(
  records: StoredRecord[],
  name: CollectionName,
  edits: RecordOf<CollectionName>[],
  savedAt: number,
): StoredRecord[] {
  return updateRecords(records, edits, (edit, current) => {
    if (current?.deleted) return undefined;
    const version = createLiveVersion(name, edit, getNextUpdatedAt(current, savedAt));
    return { ...version, syncState: 'PENDING' };
  });
}

function removeRecords(records: StoredRecord[], ids: string[], savedAt: number): StoredRecord[] {
  const removals = ids.map((id) => ({ id }));
  return updateRecords(records, removals, ({ id }, current) => {
    if (current?.deleted) return undefined;
    const updatedAt = getNextUpdatedAt(current, savedAt);
    return { id, updatedAt, deleted: true, syncState: 'PENDING' };
  });
}

function mergeRemoteRecord(
  remote: VersionedRecord,
  local: StoredRecord | undefined,
): StoredRecord | undefined {
  if (local && hasPrecedence(local, remote)) return undefined;
  if (local?.syncState === 'SYNCED' && !hasPrecedence(remote, local)) return undefined;
  return { ...remote, syncState: 'SYNCED' };
}
