import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { COLLECTION_NAMES } from '@/domain/records/collections';

import type { StoredRecord } from '../records/types';
import type { RootState } from '../types';
import { selectIsOnline } from './connectionSlice';
import { FAILURE_THRESHOLD } from './retryPolicy';

interface SyncStatus {
  kind: 'SYNCED' | 'SYNCING' | 'OFFLINE' | 'FAILED';
  /** The number of PENDING and FAILED records, tombstones included. */
  unsyncedCount: number;
}

/** Memoized per list, so a change to one collection does not scan the others. */
export const getUnsyncedRecords = weakMapMemoize((records: StoredRecord[]) =>
  records.filter((record) => record.syncState !== 'SYNCED'),
);

const selectUnsyncedLists = createSelector([(state: RootState) => state.records], (records) =>
  COLLECTION_NAMES.map((name) => getUnsyncedRecords(records[name])),
);

const selectUnsyncedCount = createSelector([selectUnsyncedLists], (lists) =>
  lists.reduce((count, records) => count + records.length, 0),
);

const selectHasFailedRecord = createSelector([selectUnsyncedLists], (lists) =>
  lists.some((records) => records.some((record) => record.syncState === 'FAILED')),
);

const selectIsFirstPullDone = (state: RootState) =>
  COLLECTION_NAMES.every((name) => state.pullProgress[name]?.isFirstPullDone);

const selectPullFailureCount = (state: RootState) =>
  Math.max(0, ...Object.values(state.connection.pullFailureCounts));

function selectSyncKind(state: RootState): SyncStatus['kind'] {
  if (!selectIsOnline(state)) return 'OFFLINE';
  if (selectHasFailedRecord(state)) return 'FAILED';
  if (selectPullFailureCount(state) >= FAILURE_THRESHOLD) return 'FAILED';
  return selectUnsyncedCount(state) === 0 && selectIsFirstPullDone(state) ? 'SYNCED' : 'SYNCING';
}

export const selectSyncStatus = createSelector(
  [selectSyncKind, selectUnsyncedCount],
  (kind, unsyncedCount): SyncStatus => ({ kind, unsyncedCount }),
);

/** DONE means that this phone has pulled every collection from the server to its end. */
export function selectFirstPullStatus(state: RootState): 'DONE' | 'LOADING' | 'OFFLINE' | 'FAILED' {
  if (selectIsFirstPullDone(state)) return 'DONE';
  if (!selectIsOnline(state)) return 'OFFLINE';
  return selectPullFailureCount(state) > 0 ? 'FAILED' : 'LOADING';
}
