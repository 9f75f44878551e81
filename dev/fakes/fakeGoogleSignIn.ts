import type { GoogleSignIn, GoogleSignInResult } from '@/services/googleSignIn';

export interface FakeGoogleSignIn extends GoogleSignIn {
  /** What `requestIdToken` resolves with. */
  result: GoogleSignInResult;
}

/** The Auth emulator and the fake auth service accept JSON claims as a Google ID token. */
export function createFakeGoogleSignIn(email = 'google.user@example.com'): FakeGoogleSignIn {
  const claims = { sub: `google-${email}`, email, email_verified: true, name: 'Google User' };
  const fake: FakeGoogleSignIn = {
    result: { status: 'success', idToken: JSON.stringify(claims) },
    requestIdToken: async () => fake.result,
  };
  return fake;
}
