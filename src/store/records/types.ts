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
