import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseAuth } from '@/services/auth';
import { FirestoreDocumentStore } from '@/services/firestoreDocumentStore';
import { asyncStorage } from '@/services/keyValueStorage';
import { deviceLinks } from '@/services/links';
import { createFirestoreDatabase } from '@/services/remoteDatabase';

import { createDevRuntime, type DevRuntime } from '../controls/createDevRuntime';
import { connectEmulators } from '../emulators';
import { createFakeServices } from '../fakes/createFakeServices';
import { createPreviewPdfViewer } from './createPreviewPdfViewer';

/** The emulators and the browser's storage, with fakes in place of the native modules. */
export function createPreviewRuntime(): DevRuntime {
  const firebaseClients = connectEmulators(window.location.hostname, browserLocalPersistence);
  const fakes = createFakeServices();
  fakes.appShell.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);

  return createDevRuntime(
    {
      ...fakes,
      auth: createFirebaseAuth(firebaseClients, asyncStorage),
      crashReporter: { reportError: (error) => console.error(error) },
      // The fake files are lost on a reload, so a PDF is then downloaded from the emulator.
      documentStore: new FirestoreDocumentStore(firebaseClients.firestore, fakes.files),
      links: { ...fakes.links, openUrl: (url) => deviceLinks.openUrl(url) },
      pdfViewer: createPreviewPdfViewer(fakes.files),
      remoteDatabase: createFirestoreDatabase(firebaseClients.firestore),
      storage: asyncStorage,
    },
    firebaseClients.firestore,
  );
}
