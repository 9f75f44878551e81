import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { connectFirebase, type FirebaseClients } from '@/services/firebase';

import firebaseConfig from '../firebase.json';

/** The `demo-` prefix stops the Firebase CLI from reaching any real project. */
export const PROJECT_ID = 'demo-border-days';

const { auth, firestore, functions } = firebaseConfig.emulators;

export const EMULATOR_PORTS = [auth.port, firestore.port, functions.port];

/** `appName` separates several clients in one process. */
export function connectEmulators(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = connectFirebase({ projectId: PROJECT_ID, apiKey: 'demo' }, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestore.port);
  connectFunctionsEmulator(clients.functions, host, functions.port);
  return clients;
}
