import type { Environment } from '@/config/environment';

import { createAppShell } from './appShell';
import { createFirebaseAuth } from './auth';
import { systemClock } from './clock';
import { createSentryCrashReporter } from './crashReporter';
import type { FirebaseClients } from './firebase';
import { createGoogleSignIn } from './googleSignIn';
import { deviceHaptics } from './haptics';
import { uuidGenerator } from './idGenerator';
import { asyncStorage } from './keyValueStorage';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceNetworkStatus } from './network';
import { createFirestoreDatabase } from './remoteDatabase';
import type { Services } from './types';

/** Builds the phone's implementation of every service. Call it once, before the first render. */
export function createServices(
  firebaseClients: FirebaseClients,
  { googleClientIds, sentryDsn }: Omit<Environment, 'firebase'>,
): Services {
  return {
    // First, so that it reports an error in the set-up of the others.
    crashReporter: createSentryCrashReporter(sentryDsn),
    appShell: createAppShell(),
    auth: createFirebaseAuth(firebaseClients, asyncStorage),
    clock: systemClock,
    googleSignIn: createGoogleSignIn(googleClientIds),
    haptics: deviceHaptics,
    idGenerator: uuidGenerator,
    links: deviceLinks,
    location: deviceLocation,
    network: deviceNetworkStatus,
    remoteDatabase: createFirestoreDatabase(firebaseClients.firestore),
    storage: asyncStorage,
  };
}
