import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

export type GoogleSignInResult =
  { status: 'success'; idToken: string } | { status: 'cancelled' } | { status: 'failed' };

export interface GoogleSignIn {
  /** Opens Google's account chooser in the system browser. */
  requestIdToken(): Promise<GoogleSignInResult>;
}

interface GoogleClientIds {
  android?: string;
  ios?: string;
}

/** Runs the authorization code flow with PKCE, which needs no client secret. */
async function runCodeFlow(clientId: string): Promise<GoogleSignInResult> {
  // Google requires a reverse-DNS scheme and a path with a single slash. The app config must
  // register the application ID as a URL scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  });

  const response = await request.promptAsync(discovery);
  if (response.type === 'error') {
    return { status: response.params.error === 'access_denied' ? 'cancelled' : 'failed' };
  }
  if (response.type !== 'success') return { status: 'cancelled' };

  const { code } = response.params;
  if (!code || !request.codeVerifier) return { status: 'failed' };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    discovery,
  );
  return idToken ? { status: 'success', idToken } : { status: 'failed' };
}

/** Returns null when `clientIds` has no ID for this platform. */
export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn | null {
  const clientId = Platform.select(clientIds);
  if (!clientId) return null;
  // The flow rejects when the phone has no browser or the code exchange fails.
  return { requestIdToken: () => runCodeFlow(clientId).catch(() => ({ status: 'failed' })) };
}
