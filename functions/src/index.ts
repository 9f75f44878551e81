import { initializeApp } from 'firebase-admin/app';
import { HttpsError, onCall } from 'firebase-functions/https';

import { deleteAccountData } from './deleteAccountData';

initializeApp();

/**
 * Deletes the caller's account. `onCall` accepts an ID token until it expires, even when its user
 * is gone, so a client that lost the reply can repeat the call.
 */
export const deleteAccount = onCall({ timeoutSeconds: 540 }, async ({ auth }) => {
  if (!auth) throw new HttpsError('unauthenticated', 'deleteAccount requires an ID token.');
  await deleteAccountData(auth.uid);
});
