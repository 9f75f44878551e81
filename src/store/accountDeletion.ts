import type { Services } from '@/services/types';

import { openAccountSession, type AccountSession } from './accountSession';
import { eraseAccountFiles } from './documents/localFiles';

/** A key with this prefix exists from the user's confirmation until the local data is erased. */
const PENDING_KEY_PREFIX = 'pendingAccountDeletion/';

/** Erases everything that this phone holds for `userId`. The pending key must be removed last. */
async function eraseLocalData(userId: string, session: AccountSession, services: Services) {
  await session.erase();
  eraseAccountFiles(userId, services);
  await services.storage.multiRemove([PENDING_KEY_PREFIX + userId]);
}

export async function isDeletionPending(userId: string, { storage }: Services): Promise<boolean> {
  return (await storage.getItem(PENDING_KEY_PREFIX + userId)) !== null;
}

/**
 * Deletes the account on the server, erases it locally and signs out. After 'unconfirmed' or a
 * rejection, the server may hold only part of the data, so sync stays stopped until a retry.
 */
export async function deleteAccount(userId: string, session: AccountSession, services: Services) {
  const { auth, storage } = services;
  session.stopSync();
  await storage.setItem(PENDING_KEY_PREFIX + userId, 'true');

  let result = await auth.deleteAccount();
  // The call is idempotent, so a second one confirms a deletion whose reply was lost.
  if (result === 'unconfirmed') result = await auth.deleteAccount();
  if (result === 'unconfirmed') return result;

  await eraseLocalData(userId, session, services);
  await auth.signOut();
  return result;
}

/**
 * Erases the accounts that were signed out while their deletion was pending, as Firebase does when
 * it finds the user deleted. Call it while signed out. Resolves to whether there were any.
 */
export async function erasePendingAccounts(services: Services): Promise<boolean> {
  const userIds = (await services.storage.getAllKeys())
    .filter((key) => key.startsWith(PENDING_KEY_PREFIX))
    .map((key) => key.slice(PENDING_KEY_PREFIX.length));
  for (const userId of userIds) {
    await eraseLocalData(userId, await openAccountSession(userId, services), services);
  }
  return userIds.length > 0;
}
