import { toDateTime } from '@/domain/dates';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { getFirstStatusDate, type Profile } from '@/domain/records/profile';
import { DEFAULT_USER_SETTINGS, type User } from '@/domain/records/user';
import type { AuthUser } from '@/services/auth';
import type { RemoteWrite } from '@/services/remoteDatabase';

import type { Records } from './testAccounts';

function createConfirmedUser(user: AuthUser, profile: Profile, now: Date): User {
  return {
    ...user,
    ...DEFAULT_USER_SETTINGS,
    createdAt: toDateTime(now),
    historyConfirmedFrom: getFirstStatusDate(profile),
  };
}

/**
 * Returns the server documents of `records`. An account with a profile also has a user record,
 * which by default has confirmed its past trips.
 */
export function createAccountWrites(user: AuthUser, records: Records, now: Date): RemoteWrite[] {
  const profile = records.profile?.[0];
  const allRecords: Records = profile
    ? { user: [createConfirmedUser(user, profile, now)], ...records }
    : records;
  return COLLECTION_NAMES.flatMap((collectionName) =>
    (allRecords[collectionName] ?? []).map((record) => ({
      collectionName,
      record: { ...record, updatedAt: now.getTime(), deleted: false as const },
    })),
  );
}
