import { COLLECTION_NAMES } from '@/domain/records/collections';
import type { RemoteWrite } from '@/services/remoteDatabase';

import { findRecord } from '../records/recordList';
import type { RecordsState, VersionReference } from '../records/types';
import { getUnsyncedRecords } from './selectors';

const MAX_BATCH_RECORD_COUNT = 200;
/** In characters of JSON. A slow connection must upload a batch within the request timeout. */
const MAX_BATCH_SIZE = 100_000;

export function listUnsyncedWrites(records: RecordsState): RemoteWrite[] {
  return COLLECTION_NAMES.flatMap((collectionName) =>
    getUnsyncedRecords(records[collectionName]).map(({ syncState: _syncState, ...record }) => ({
      collectionName,
      record,
    })),
  );
}

/** False once the record has been edited again or replaced by a pulled version. */
export function isStillUnsynced(records: RecordsState, write: RemoteWrite): boolean {
  const current = findRecord(records[write.collectionName], write.record.id);
  return current?.updatedAt === write.record.updatedAt && current.syncState !== 'SYNCED';
}

export function toVersionReference({ collectionName, record }: RemoteWrite): VersionReference {
  return { collectionName, id: record.id, updatedAt: record.updatedAt };
}

export function splitIntoBatches(writes: RemoteWrite[]): RemoteWrite[][] {
  const batches: RemoteWrite[][] = [];
  let batchSize = 0;
  for (const write of writes) {
    const writeSize = JSON.stringify(write.record).length;
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_BATCH_RECORD_COUNT && batchSize + writeSize <= MAX_BATCH_SIZE) {
      batch.push(write);
      batchSize += writeSize;
    } else {
      batches.push([write]);
      batchSize = writeSize;
    }
  }
  return batches;
}
