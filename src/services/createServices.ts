import type { Environment } from '@/config/environment';

import { createAppShell } from './appShell';
import { createAppShortcuts } from './appShortcuts';
import { createFirebaseAuth } from './auth';
import { deviceClipboard } from './clipboard';
import { systemClock } from './clock';
import { createSentryCrashReporter } from './crashReporter';
import { deviceFiles } from './files';
import type { FirebaseClients } from './firebase';
import { FirestoreDocumentStore } from './firestoreDocumentStore';
import { createGoogleSignIn } from './googleSignIn';
import { deviceHaptics } from './haptics';
import { uuidGenerator } from './idGenerator';
import { deviceImageEncoder } from './imageEncoder';
import { asyncStorage } from './keyValueStorage';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceNetworkStatus } from './network';
import { devicePdfViewer } from './pdfViewer';
import { devicePrinter } from './printer';
import { deviceReminders } from './reminders';
import { createFirestoreDatabase } from './remoteDatabase';
import { deviceScanner } from './scanner';
import { deviceShareSheet } from './shareSheet';
import { deviceTextFilePicker } from './textFilePicker';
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
    appShortcuts: createAppShortcuts(),
    auth: createFirebaseAuth(firebaseClients, asyncStorage),
    clipboard: deviceClipboard,
    clock: systemClock,
    documentStore: new FirestoreDocumentStore(firebaseClients.firestore, deviceFiles),
    files: deviceFiles,
    googleSignIn: createGoogleSignIn(googleClientIds),
    haptics: deviceHaptics,
    idGenerator: uuidGenerator,
    imageEncoder: deviceImageEncoder,
    links: deviceLinks,
    location: deviceLocation,
    network: deviceNetworkStatus,
    pdfViewer: devicePdfViewer,
    printer: devicePrinter,
    reminders: deviceReminders,
    remoteDatabase: createFirestoreDatabase(firebaseClients.firestore),
    scanner: deviceScanner,
    shareSheet: deviceShareSheet,
    storage: asyncStorage,
    textFilePicker: deviceTextFilePicker,
  };
}
