import {
  RECORD_SCHEMAS,
  type CollectionName,
  type VersionedRecord,
} from '@/domain/records/collections';

type Version = Pick<VersionedRecord, 'updatedAt' | 'deleted'>;

/**
 * True if `version` wins a conflict with `other`. A tombstone wins over any edit; otherwise the
 * later `updatedAt` wins. On a tie neither has precedence, and the version that the server already
 * holds stays. `firestore.rules` applies the same order.
 */
export function hasPrecedence(version: Version, other: Version): boolean {
  return version.deleted === other.deleted ? version.updatedAt > other.updatedAt : version.deleted;
}

/** Copies only the schema's fields from `source`, because the server refuses any other field. */
export function createLiveVersion(
  collectionName: CollectionName,
  source: Record<string, unknown>,
  updatedAt: number,
): VersionedRecord {
  const version: Record<string, unknown> = {};
  for (const field in RECORD_SCHEMAS[collectionName].fields) version[field] = source[field];
  version.updatedAt = updatedAt;
  version.deleted = false;
  return version as VersionedRecord;
}
