import type { Services } from '@/services/types';

import { createFakeAppShell } from './fakeAppShell';
import { createFakeAuth } from './fakeAuth';
import { createFakeClock } from './fakeClock';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeIdGenerator } from './fakeIdGenerator';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createMemoryRemoteDatabase } from './memoryRemoteDatabase';
import { createMemoryStorage } from './memoryStorage';

/** Builds an in-memory version of every service: signed out, online and with no stored data. */
export function createFakeServices() {
  return {
    appShell: createFakeAppShell(),
    auth: createFakeAuth(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    googleSignIn: createFakeGoogleSignIn(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    remoteDatabase: createMemoryRemoteDatabase(),
    storage: createMemoryStorage(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
