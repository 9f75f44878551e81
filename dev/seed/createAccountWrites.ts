import { toDateTime } from '@/domain/dates';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import type { AuthUser } from '@/services/auth';
import type { RemoteWrite } from '@/services/remoteDatabase';

import type { Records } from './testAccounts';

/** Returns the server documents of `records`. An account with a profile also has a user record. */
export function createAccountWrites(user: AuthUser, records: Records, now: Date): RemoteWrite[] {
  const allRecords: Records = records.profile
    ? { user: [{ ...user, createdAt: toDateTime(now) }], ...records }
    : records;
  return COLLECTION_NAMES.flatMap((collectionName) =>
    (allRecords[collectionName] ?? []).map((record) => ({
      collectionName,
      record: { ...record, updatedAt: now.getTime(), deleted: false as const },
    })),
  );
}
