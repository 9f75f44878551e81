import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { createSampleRecords, createVersion } from '../support/sampleRecords';
import {
  adminAuth,
  adminFirestore,
  closeClients,
  startClient,
  startSignedInClient,
} from './authClient';

const ID_TOKEN_LIFETIME_MS = 60 * 60 * 1000;

/** Includes a chunk whose parent document does not exist, as an interrupted upload leaves. */
function getDocumentPaths(uid) {
  return [
    '',
    '/profile/a',
    '/trips/a',
    '/crossings/a',
    '/plannedTrips/a',
    '/sessions/a',
    '/reports/a',
    '/documents/a',
    '/documents/a/chunks/0',
    '/documents/orphan/chunks/0',
  ].map((suffix) => `users/${uid}${suffix}`);
}

async function getExistingPaths(uid) {
  const references = getDocumentPaths(uid).map((path) => adminFirestore.doc(path));
  const snapshots = await adminFirestore.getAll(...references);
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

async function startClientWithData() {
  const client = await startSignedInClient();
  await Promise.all(getDocumentPaths(client.uid).map((path) => adminFirestore.doc(path).set({})));
  return client;
}

afterEach(() => jest.restoreAllMocks());
afterAll(closeClients);

test('removes every document, stored file and the user', async () => {
  const { auth, uid } = await startClientWithData();

  expect(await auth.deleteAccount()).toBe('deleted');

  expect(await getExistingPaths(uid)).toEqual([]);
  await expect(adminAuth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test("leaves another user's data and sign-in untouched", async () => {
  const { auth } = await startClientWithData();
  const otherClient = await startClientWithData();

  await auth.deleteAccount();

  expect(await getExistingPaths(otherClient.uid)).toEqual(getDocumentPaths(otherClient.uid));
  expect(await startClient().auth.signIn(otherClient.credentials)).toBe('success');
});

test('leaves a marker that holds only an expiry later than any ID token', async () => {
  const { auth, uid } = await startSignedInClient();

  await auth.deleteAccount();

  const marker = (await adminFirestore.doc(`deletedAccounts/${uid}`).get()).data();
  expect(Object.keys(marker)).toEqual(['expiresAt']);
  expect(marker.expiresAt.toMillis()).toBeGreaterThan(Date.now() + ID_TOKEN_LIFETIME_MS);
});

test('a second phone with a valid token cannot re-create data', async () => {
  const { auth, credentials, uid } = await startSignedInClient();
  const secondClient = startClient();
  await secondClient.auth.signIn(credentials);
  const user = {
    ...createVersion(createSampleRecords(uid).user),
    syncedAt: serverTimestamp(),
  };
  const writeUser = () => setDoc(doc(secondClient.firebase.firestore, 'users', uid), user);
  await writeUser();

  await auth.deleteAccount();

  await expect(writeUser()).rejects.toMatchObject({ code: 'permission-denied' });
});

test('finishes a deletion that failed after writing the marker', async () => {
  const { auth, uid } = await startClientWithData();
  await adminFirestore.doc(`deletedAccounts/${uid}`).set({ expiresAt: new Date() });

  expect(await auth.deleteAccount()).toBe('deleted');
  expect(await getExistingPaths(uid)).toEqual([]);
});

test('a retry confirms a deletion whose reply was lost', async () => {
  const { auth, uid } = await startClientWithData();
  const nodeFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    await nodeFetch(...request);
    throw new TypeError('Network request failed');
  });

  expect(await auth.deleteAccount()).toBe('unconfirmed');
  expect(await getExistingPaths(uid)).toEqual([]);
  expect(await auth.deleteAccount()).toBe('deleted');
});

test('refuses a signed-out caller', async () => {
  const deleteAccount = httpsCallable(startClient().firebase.functions, 'deleteAccount');

  await expect(deleteAccount()).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});
