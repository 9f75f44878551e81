import { createAction } from '@reduxjs/toolkit';

import type { CollectionName, RecordChanges, VersionedRecord } from '@/domain/records/collections';
import type { PullCursor } from '@/services/remoteDatabase';

import type { SyncState, VersionReference } from './types';

/** `savedAt` is in epoch milliseconds. */
export const recordsSaved = createAction<{ changes: RecordChanges; savedAt: number }>(
  'records/saved',
);

/** One action carries the records and their cursor, so that they are stored together. */
export const recordsPulled = createAction<{
  collectionName: CollectionName;
  records: VersionedRecord[];
  cursor: PullCursor | null;
  hasMore: boolean;
}>('records/pulled');

export const pushSettled = createAction<{
  versions: VersionReference[];
  syncState: Exclude<SyncState, 'PENDING'>;
}>('records/pushSettled');
