import {
  RECORD_SCHEMAS,
  type CollectionName,
  type VersionedRecord,
} from '@/domain/records/collections';
import type { RemoteDocument } from '@/services/remoteDatabase';

import { createLiveVersion } from '../records/versions';

/** Returns undefined if `data` is neither a tombstone nor valid for the collection's schema. */
export function parseRemoteRecord(
  collectionName: CollectionName,
  { id, data }: RemoteDocument,
): VersionedRecord | undefined {
  const { updatedAt, deleted } = data;
  if (data.id !== id || typeof updatedAt !== 'number' || !Number.isSafeInteger(updatedAt)) {
    return undefined;
  }
  if (deleted === true) return { id, updatedAt, deleted };
  if (deleted !== false) return undefined;

  const isValid = RECORD_SCHEMAS[collectionName].isValidSync(data, { strict: true });
  return isValid ? createLiveVersion(collectionName, data, updatedAt) : undefined;
}
