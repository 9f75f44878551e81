import { FirebaseError } from 'firebase/app';

export type AuthFailure =
  | 'accountDisabled'
  | 'emailInUse'
  /** A wrong password or an unknown address: email enumeration protection hides which. */
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'network'
  | 'tooManyAttempts'
  | 'weakPassword';

export type AuthResult = 'success' | AuthFailure;

const FAILURE_BY_ERROR_CODE: Record<string, AuthFailure> = {
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'invalidCredentials',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
};

/** Converts the expected errors of a Firebase Auth `request` to results and rethrows the others. */
export async function toAuthResult(request: Promise<unknown>): Promise<AuthResult> {
  try {
    await request;
    return 'success';
  } catch (error) {
    const failure = error instanceof FirebaseError && FAILURE_BY_ERROR_CODE[error.code];
    if (failure) return failure;
    throw error;
  }
}
