import type { AppShell } from './appShell';
import type { AppShortcuts } from './appShortcuts';
import type { Auth } from './auth';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DocumentStore } from './documentStore';
import type { Files } from './files';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ImageEncoder } from './imageEncoder';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { NetworkStatus } from './network';
import type { PdfViewer } from './pdfViewer';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { RemoteDatabase } from './remoteDatabase';
import type { Scanner } from './scanner';
import type { ShareSheet } from './shareSheet';
import type { TextFilePicker } from './textFilePicker';

/** Every external dependency of the app. An entry point builds it and passes it to `App`. */
export interface Services {
  appShell: AppShell;
  appShortcuts: AppShortcuts;
  auth: Auth;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  documentStore: DocumentStore;
  files: Files;
  /** Null when no Google client ID is configured. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageEncoder: ImageEncoder;
  links: Links;
  location: LocationProvider;
  network: NetworkStatus;
  pdfViewer: PdfViewer;
  printer: Printer;
  reminders: Reminders;
  remoteDatabase: RemoteDatabase;
  scanner: Scanner;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  textFilePicker: TextFilePicker;
}
