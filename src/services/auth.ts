import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { Credentials } from '@/domain/credentials';

import { toAuthResult, type AuthResult } from './authResult';
import { readCachedUser, writeCachedUser, type AuthUser } from './authUserCache';
import type { FirebaseClients } from './firebase';
import type { KeyValueStorage } from './keyValueStorage';

export type { AuthUser };

/** Expected failures are results. A method rejects only on an unexpected error. */
export interface Auth {
  /**
   * Calls `listener` with the current user without waiting for the network, then on each change.
   * The same user may be reported twice, so compare `id`. Returns the unsubscriber.
   */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  signIn(credentials: Credentials): Promise<AuthResult>;
  /** Also signs the new user in. */
  createAccount(credentials: Credentials): Promise<AuthResult>;
  signInWithGoogle(idToken: string): Promise<AuthResult>;
  /** Also succeeds for an address without an account. */
  sendPasswordReset(email: string): Promise<AuthResult>;
  signOut(): Promise<void>;
  /** Deletes the server's data and user, without signing out. Idempotent. */
  deleteAccount(): Promise<'deleted' | 'unconfirmed'>;
}

function toAuthUser({ uid, email, displayName }: User): AuthUser {
  return { id: uid, email: email ?? '', displayName: displayName ?? '' };
}

export function createFirebaseAuth(
  { auth, functions }: Pick<FirebaseClients, 'auth' | 'functions'>,
  storage: KeyValueStorage,
): Auth {
  return {
    // Before its first callback, the SDK reloads the stored user from the server, with a timeout of
    // 60 s per request in React Native. The cached user stands in until then.
    subscribe(listener) {
      let isCacheCurrent = true;
      void readCachedUser(storage).then((cachedUser) => {
        if (cachedUser && isCacheCurrent) listener(cachedUser);
      });
      const unsubscribe = onAuthStateChanged(auth, (firebaseUser) => {
        isCacheCurrent = false;
        const user = firebaseUser && toAuthUser(firebaseUser);
        void writeCachedUser(storage, user);
        listener(user);
      });
      return () => {
        isCacheCurrent = false;
        unsubscribe();
      };
    },

    signIn: ({ email, password }) =>
      toAuthResult(signInWithEmailAndPassword(auth, email, password)),

    createAccount: ({ email, password }) =>
      toAuthResult(createUserWithEmailAndPassword(auth, email, password)),

    signInWithGoogle: (idToken) =>
      toAuthResult(signInWithCredential(auth, GoogleAuthProvider.credential(idToken))),

    async sendPasswordReset(email) {
      const result = await toAuthResult(sendPasswordResetEmail(auth, email));
      // Only a project without email enumeration protection refuses an unknown address.
      return result === 'invalidCredentials' ? 'success' : result;
    },

    signOut: () => signOut(auth),

    // The SDK reports a network failure and a server error alike, as `functions/internal`. The
    // function logs its own errors.
    deleteAccount: () =>
      httpsCallable(functions, 'deleteAccount')().then(
        () => 'deleted',
        () => 'unconfirmed',
      ),
  };
}
