import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import * as adminApp from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirebaseAuth } from '@/services/auth';

import { connectEmulators, PROJECT_ID } from '../../dev/emulators';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { emulators } from '../../firebase.json';

export const AUTH_EMULATOR_URL = `http://${emulators.auth.host}:${emulators.auth.port}`;

const admin = adminApp.initializeApp({ projectId: PROJECT_ID }, randomUUID());
export const adminAuth = getAuth(admin);
export const adminFirestore = getFirestore(admin);

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'long-enough-password' };
}

/** Starts the auth service as the app does. The same `storage` and `appName` make a restart. */
export function startClient({ storage = createMemoryStorage(), appName = randomUUID() } = {}) {
  const persistence = getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: (key) => storage.multiRemove([key]),
  });
  const firebase = connectEmulators(emulators.auth.host, persistence, appName);
  const auth = createFirebaseAuth(firebase, storage);
  const reportedUsers = [];
  const firstUser = new Promise((resolve) =>
    auth.subscribe((user) => {
      reportedUsers.push(user);
      resolve(user);
    }),
  );
  return { auth, firebase, storage, appName, reportedUsers, firstUser };
}

export async function startSignedInClient() {
  const client = startClient();
  const credentials = createCredentials();
  await client.auth.createAccount(credentials);
  return { ...client, credentials, uid: client.firebase.auth.currentUser.uid };
}

export async function restartClient({ firebase, storage, appName }) {
  await deleteApp(firebase.auth.app);
  return startClient({ storage, appName });
}

export async function closeClients() {
  await Promise.all([...getApps().map(deleteApp), adminApp.deleteApp(admin)]);
}
