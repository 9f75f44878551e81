import { randomUUID } from 'node:crypto';

import { PROJECT_ID } from '../../dev/emulators';
import { createFakeGoogleSignIn } from '../../dev/fakes/fakeGoogleSignIn';
import {
  adminAuth,
  AUTH_EMULATOR_URL,
  closeClients,
  createCredentials,
  restartClient,
  startClient,
  startSignedInClient,
} from './authClient';

function disconnectNetwork() {
  // The SDK leaves its request timeout running after a failed fetch, which would keep Jest alive.
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});
afterAll(closeClients);

describe('email and password', () => {
  test('a created account signs in on a second phone', async () => {
    const { credentials, uid } = await startSignedInClient();
    const secondClient = startClient();

    expect(await secondClient.auth.signIn(credentials)).toBe('success');
    expect(secondClient.reportedUsers.at(-1)).toEqual({
      id: uid,
      email: credentials.email,
      displayName: '',
    });
  });

  test('an unknown address and a wrong password give the same result', async () => {
    const { credentials } = await startSignedInClient();
    const { auth } = startClient();

    expect(await auth.signIn(createCredentials())).toBe('invalidCredentials');
    expect(await auth.signIn({ ...credentials, password: 'wrong' })).toBe('invalidCredentials');
  });

  test('a second account for an address is refused', async () => {
    const { credentials } = await startSignedInClient();

    expect(await startClient().auth.createAccount(credentials)).toBe('emailInUse');
  });

  test('a disabled account is refused', async () => {
    const { credentials, uid } = await startSignedInClient();
    await adminAuth.updateUser(uid, { disabled: true });

    expect(await startClient().auth.signIn(credentials)).toBe('accountDisabled');
  });

  test('an offline sign-in is a network failure', async () => {
    disconnectNetwork();

    expect(await startClient().auth.signIn(createCredentials())).toBe('network');
  });
});

describe('password reset', () => {
  test('sends a link to the address', async () => {
    const { auth, credentials } = await startSignedInClient();

    await auth.sendPasswordReset(credentials.email);

    const response = await fetch(
      `${AUTH_EMULATOR_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({ email: credentials.email, requestType: 'PASSWORD_RESET' }),
    );
  });

  test('does not reveal that an address is unknown', async () => {
    expect(await startClient().auth.sendPasswordReset(createCredentials().email)).toBe('success');
  });
});

test('a Google ID token signs in with the name and address of the Google account', async () => {
  const email = `${randomUUID()}@example.com`;
  const { idToken } = await createFakeGoogleSignIn(email).requestIdToken();
  const { auth, reportedUsers } = startClient();

  expect(await auth.signInWithGoogle(idToken)).toBe('success');
  expect(reportedUsers.at(-1)).toMatchObject({ email, displayName: 'Google User' });
});

describe('restart', () => {
  test('restores the sign-in offline', async () => {
    const client = await startSignedInClient();
    disconnectNetwork();

    const { firebase, reportedUsers } = await restartClient(client);
    await firebase.auth.authStateReady();

    expect(firebase.auth.currentUser.uid).toBe(client.uid);
    expect(reportedUsers).not.toContain(null);
  });

  test('reports the user while the server has not answered yet', async () => {
    const client = await startSignedInClient();
    let releaseRequests;
    const requestGate = new Promise((resolve) => (releaseRequests = resolve));
    const nodeFetch = fetch;
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((...request) => requestGate.then(() => nodeFetch(...request)));

    const { firebase, firstUser } = await restartClient(client);

    expect(await firstUser).toMatchObject({ id: client.uid });
    expect(firebase.auth.currentUser).toBeNull();
    releaseRequests();
    await firebase.auth.authStateReady();
  });

  test('stays signed out after a sign-out', async () => {
    const client = await startSignedInClient();
    await client.auth.signOut();

    expect(await (await restartClient(client)).firstUser).toBeNull();
  });

  test('signs out when the server refuses the stored token', async () => {
    const client = await startSignedInClient();
    await adminAuth.updateUser(client.uid, { disabled: true });

    const { firebase, reportedUsers } = await restartClient(client);
    await firebase.auth.authStateReady();

    expect(reportedUsers.at(-1)).toBeNull();
  });
});

test('a refused token refresh signs out and leaves other stored values untouched', async () => {
  const { firebase, reportedUsers, storage, uid } = await startSignedInClient();
  await storage.setItem('records', 'unsynced');
  await adminAuth.updateUser(uid, { disabled: true });

  await expect(firebase.auth.currentUser.getIdToken(true)).rejects.toThrow('user-disabled');

  expect(reportedUsers.at(-1)).toBeNull();
  expect(await storage.getItem('records')).toBe('unsynced');
});
