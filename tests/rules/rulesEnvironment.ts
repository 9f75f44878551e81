import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import { emulators } from '../../firebase.json';

/** Loads `firestore.rules` into a project that only the calling test file uses. */
export function setUpRulesProject() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const { host, port } = emulators.firestore;
  const apps = new Set();

  function connectWithToken(mockUserToken) {
    const app = initializeApp({ projectId }, randomUUID());
    apps.add(app);
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, host, port, { mockUserToken });
    return firestore;
  }

  async function disconnectClient({ app }) {
    if (apps.delete(app)) await deleteApp(app);
  }

  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    const environment = await initializeTestEnvironment({
      projectId,
      firestore: { host, port, rules },
    });
    await environment.cleanup();
  });
  afterEach(() => Promise.all([...apps].map((app) => disconnectClient({ app }))));

  return {
    connectAsUser: (userId) => connectWithToken({ sub: userId }),
    connectSignedOut: () => connectWithToken(undefined),
    /** The emulator applies no rules to this token. */
    connectAsServer: () => connectWithToken('owner'),
    disconnectClient,
  };
}

export function getRecordPath(userId, collectionName, id) {
  return collectionName === 'user' ? `users/${userId}` : `users/${userId}/${collectionName}/${id}`;
}

export function writeVersion(firestore, documentPath, version) {
  return setDoc(doc(firestore, documentPath), { syncedAt: serverTimestamp(), ...version });
}

export function expectAllowed(request) {
  return expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export function expectDenied(request) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
