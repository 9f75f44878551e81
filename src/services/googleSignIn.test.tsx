import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, webcrypto } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});

const googleSignIn = createGoogleSignIn({ ios: 'ios-client', android: 'android-client' });

function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (authUrl, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?state=${new URL(authUrl).searchParams.get('state')}&${query}`,
  }));
}

function mockTokenEndpoint(body) {
  globalThis.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => body,
    text: async () => JSON.stringify(body),
  }));
}

test('is absent without a client ID for this platform', () => {
  expect(createGoogleSignIn({ android: 'android-client' })).toBeNull();
});

test('exchanges the authorization code for an ID token', async () => {
  redirectWith('code=auth-code');
  mockTokenEndpoint({ access_token: 'access-token', id_token: 'id-token' });

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'success', idToken: 'id-token' });
  expect(Object.fromEntries(new URLSearchParams(fetch.mock.calls[0][1].body))).toEqual({
    grant_type: 'authorization_code',
    client_id: 'ios-client',
    code: 'auth-code',
    code_verifier: expect.stringMatching(/^\w{43,128}$/),
    redirect_uri: 'com.example.app:/oauthredirect',
  });
});

test('closing the browser is a cancellation', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'cancelled' });
});

test('declining consent is a cancellation', async () => {
  redirectWith('error=access_denied');

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'cancelled' });
});

test('a refused code exchange is a failure', async () => {
  redirectWith('code=expired-code');
  mockTokenEndpoint({ error: 'invalid_grant' });

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'failed' });
});
