import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '@/src/services/interfaces';

interface GoogleClientIds {
  iosClientId: string;
  androidClientId: string;
}

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const EXCHANGE_TIMEOUT_MS = 15_000;

/** Resolves to the authorization code, or to null if the user cancels or declines. */
async function requestCode(request: AuthRequest): Promise<string | null> {
  const result = await request.promptAsync(DISCOVERY);
  if (result.type === 'error') {
    if (result.error?.code === 'access_denied') return null;
    throw result.error;
  }
  if (result.type !== 'success') return null;
  if (!result.params.code) throw new Error("Google's redirect has no code parameter.");
  return result.params.code;
}

async function exchangeCode(request: AuthRequest, code: string): Promise<string> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    DISCOVERY,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return idToken;
}

// `exchangeCodeAsync` has no timeout and accepts no abort signal.
function rejectOnTimeout(exchange: Promise<string>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Google's token request exceeded ${EXCHANGE_TIMEOUT_MS} ms.`)),
      EXCHANGE_TIMEOUT_MS,
    );
    exchange.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Uses the authorization code flow with PKCE. Expo's Google hook would hide exchange failures. */
export function createGoogleSignIn({
  iosClientId,
  androidClientId,
}: GoogleClientIds): GoogleSignIn {
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId: Platform.OS === 'ios' ? iosClientId : androidClientId,
        redirectUri: `${applicationId}:/oauthredirect`,
        scopes: ['openid', 'profile'],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
      });
      const code = await requestCode(request);
      return code === null ? null : rejectOnTimeout(exchangeCode(request, code));
    },
  };
}
