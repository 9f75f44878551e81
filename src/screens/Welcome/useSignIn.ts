import { useState } from 'react';

import { MIN_PASSWORD_LENGTH, type Credentials } from '@/domain/credentials';
import { useServices } from '@/hooks/useServices';
import type { AuthFailure } from '@/services/authResult';

type SignInFailure = AuthFailure | 'googleCancelled' | 'googleFailed' | 'unexpected';
type SignInResult = 'success' | SignInFailure;
type SignInMethod = 'password' | 'google';

/**
 * Firebase doesn't tell a wrong password from an unknown address, so either one leads to the offer
 * to create an account. Creating one then fails with `emailInUse` if the password was wrong.
 */
export function useSignIn() {
  const { auth, crashReporter, googleSignIn } = useServices();
  const [activeMethod, setActiveMethod] = useState<SignInMethod | null>(null);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [unmatchedCredentials, setUnmatchedCredentials] = useState<Credentials | null>(null);

  async function runAttempt(method: SignInMethod, attempt: () => Promise<SignInResult>) {
    setActiveMethod(method);
    setFailure(null);
    setUnmatchedCredentials(null);
    const result = await attempt().catch((error) => {
      crashReporter.reportError(error);
      return 'unexpected' as const;
    });
    setActiveMethod(null);
    setFailure(result === 'success' ? null : result);
    return result;
  }

  async function signInWithPassword(credentials: Credentials) {
    const result = await runAttempt('password', () => auth.signIn(credentials));
    if (result === 'invalidCredentials') setUnmatchedCredentials(credentials);
  }

  function createAccount(credentials: Credentials) {
    void runAttempt('password', async () =>
      credentials.password.length < MIN_PASSWORD_LENGTH
        ? 'weakPassword'
        : auth.createAccount(credentials),
    );
  }

  const signInWithGoogle =
    googleSignIn &&
    (() =>
      void runAttempt('google', async () => {
        const response = await googleSignIn.requestIdToken();
        if (response.status === 'cancelled') return 'googleCancelled';
        if (response.status === 'failed') return 'googleFailed';
        const result = await auth.signInWithGoogle(response.idToken);
        return result === 'invalidCredentials' ? 'googleFailed' : result;
      }));

  return {
    activeMethod,
    failure,
    unmatchedCredentials,
    signInWithPassword,
    signInWithGoogle,
    createAccount,
    declineNewAccount: () => setUnmatchedCredentials(null),
  };
}
