import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';

import { deviceAuthPersistence } from '@/services/authPersistence';
import { createServices } from '@/services/createServices';
import { deviceFiles } from '@/services/files';

import { createDevRuntime } from './controls/createDevRuntime';
import { DevApp } from './controls/DevApp';
import { connectEmulators } from './emulators';
import { FakeDocumentStore } from './FakeDocumentStore';
import { createFakeGoogleSignIn } from './fakes/fakeGoogleSignIn';

// The emulators run on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const firebaseClients = connectEmulators(metroHost, deviceAuthPersistence);

const runtime = createDevRuntime(
  {
    ...createServices(firebaseClients, { googleClientIds: {} }),
    documentStore: new FakeDocumentStore(deviceFiles),
    googleSignIn: createFakeGoogleSignIn(),
  },
  firebaseClients.firestore,
);

function PhoneRoot() {
  const [areControlsOpen, setAreControlsOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Dev controls', callback: () => setAreControlsOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <DevApp
      runtime={runtime}
      areControlsOpen={areControlsOpen}
      onCloseControls={() => setAreControlsOpen(false)}
    />
  );
}

registerRootComponent(PhoneRoot);
