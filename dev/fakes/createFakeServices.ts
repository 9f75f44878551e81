import type { Services } from '@/services/types';

import { FakeDocumentStore } from '../FakeDocumentStore';
import { createFakeAppShell } from './fakeAppShell';
import { createFakeAppShortcuts } from './fakeAppShortcuts';
import { createFakeAuth } from './fakeAuth';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeIdGenerator } from './fakeIdGenerator';
import { createFakeImageEncoder } from './fakeImageEncoder';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePdfViewer } from './fakePdfViewer';
import { createFakePrinter } from './fakePrinter';
import { createFakeReminders } from './fakeReminders';
import { createFakeScanner } from './fakeScanner';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeTextFilePicker } from './fakeTextFilePicker';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryRemoteDatabase } from './memoryRemoteDatabase';
import { createMemoryStorage } from './memoryStorage';

/** Builds an in-memory version of every service: signed out, online and with no stored data. */
export function createFakeServices() {
  const files = createMemoryFiles();
  return {
    appShell: createFakeAppShell(),
    appShortcuts: createFakeAppShortcuts(),
    auth: createFakeAuth(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    documentStore: new FakeDocumentStore(files),
    files,
    googleSignIn: createFakeGoogleSignIn(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    imageEncoder: createFakeImageEncoder(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    pdfViewer: createFakePdfViewer(),
    printer: createFakePrinter(files),
    reminders: createFakeReminders(),
    remoteDatabase: createMemoryRemoteDatabase(),
    scanner: createFakeScanner(),
    shareSheet: createFakeShareSheet(),
    storage: createMemoryStorage(),
    textFilePicker: createFakeTextFilePicker(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
