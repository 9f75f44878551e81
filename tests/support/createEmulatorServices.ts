import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseAuth } from '@/services/auth';
import { createFirestoreDatabase } from '@/services/remoteDatabase';

import { connectEmulators } from '../../dev/emulators';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

/** Builds the services of one phone: real Auth and Firestore clients, and fakes for the rest. */
export function createEmulatorServices() {
  const fakes = createFakeServices();
  const clients = connectEmulators('127.0.0.1', inMemoryPersistence, randomUUID());
  return {
    ...fakes,
    auth: createFirebaseAuth(clients, fakes.storage),
    remoteDatabase: createFirestoreDatabase(clients.firestore),
  };
}

/** Call it in `afterAll`: an open connection keeps Jest from exiting. */
export function closeEmulatorServices() {
  return Promise.all(getApps().map(deleteApp));
}
