import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

/** Exceeds the function's timeout plus the one-hour lifetime of an ID token. */
const MARKER_TTL_MS = 2 * 60 * 60 * 1000;

async function deleteUserIfExists(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/**
 * Each step is idempotent. The marker is first, because the security rules refuse writes while it
 * exists. The user is last, so that after a failure the caller can still authenticate and retry.
 */
export async function deleteAccountData(uid: string): Promise<void> {
  const firestore = getFirestore();
  const expiresAt = Timestamp.fromMillis(Date.now() + MARKER_TTL_MS);
  await firestore.collection('deletedAccounts').doc(uid).set({ expiresAt });
  await firestore.recursiveDelete(firestore.collection('users').doc(uid));
  await deleteUserIfExists(uid);
}
