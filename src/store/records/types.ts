import type { CollectionName, VersionedRecord } from '@/domain/records/collections';

export type SyncState = 'PENDING' | 'SYNCED' | 'FAILED';

export type StoredRecord<Name extends CollectionName = CollectionName> = VersionedRecord<Name> & {
  syncState: SyncState;
};

/** A stored record that is not deleted. */
export type LiveRecord<Name extends CollectionName> = Extract<
  StoredRecord<Name>,
  { deleted: false }
>;

/**
 * Each list is in order of arrival, and a record keeps its index for good, also as a tombstone.
 * Storage relies on this to rewrite only the shards that changed.
 */
export type RecordsState = Record<CollectionName, StoredRecord[]>;

/** Identifies one version of one record. */
export interface VersionReference {
  collectionName: CollectionName;
  id: string;
  updatedAt: number;
}
