import type { AppShell } from './appShell';
import type { Auth } from './auth';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { NetworkStatus } from './network';
import type { RemoteDatabase } from './remoteDatabase';

/** Every external dependency of the app. An entry point builds it and passes it to `App`. */
export interface Services {
  appShell: AppShell;
  auth: Auth;
  clock: Clock;
  crashReporter: CrashReporter;
  /** Null when no Google client ID is configured. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  idGenerator: IdGenerator;
  links: Links;
  location: LocationProvider;
  network: NetworkStatus;
  remoteDatabase: RemoteDatabase;
  storage: KeyValueStorage;
}
