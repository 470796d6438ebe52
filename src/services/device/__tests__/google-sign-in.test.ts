import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createGoogleSignIn } from '@/src/services/device/google-sign-in';

const REDIRECT_URI = 'app.pitchfinch:/oauthredirect';

jest.mock('expo-application', () => ({ applicationId: 'app.pitchfinch' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const googleSignIn = createGoogleSignIn({
  iosClientId: 'ios-client',
  androidClientId: 'android-client',
});
const fetchStub = jest.fn();

function stubRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state');
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${REDIRECT_URI}?${query}` };
  });
}

function stubTokenResponse(body) {
  fetchStub.mockResolvedValue({ headers: new Map(), json: async () => body });
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchStub;
  stubRedirect({ code: 'authorization-code' });
  stubTokenResponse({ access_token: 'access-token', id_token: 'id-token' });
});

test("resolves to Google's ID token", async () => {
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

test("authorizes with the platform's client id and the application's redirect URI", async () => {
  await googleSignIn.requestIdToken();

  expect(getAuthorizationParameters()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: 'openid profile',
  });
});

test('exchanges the code with the verifier of its PKCE challenge', async () => {
  await googleSignIn.requestIdToken();

  const body = Object.fromEntries(new URLSearchParams(fetchStub.mock.lastCall[1].body));
  expect(body).toMatchObject({
    code: 'authorization-code',
    client_id: `${Platform.OS}-client`,
    redirect_uri: REDIRECT_URI,
  });
  expect(createHash('sha256').update(body.code_verifier).digest('base64url')).toBe(
    getAuthorizationParameters().code_challenge,
  );
});

test.each(['cancel', 'dismiss', 'locked'])(
  'resolves to null on browser result %s',
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await googleSignIn.requestIdToken()).toBeNull();
  },
);

test('resolves to null when the user declines consent', async () => {
  stubRedirect({ error: 'access_denied' });

  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test.each([
  ['an error', { error: 'server_error' }, { code: 'server_error' }],
  ['a different state', { code: 'code', state: 'other' }, { code: 'state_mismatch' }],
  ['no code', {}, { message: expect.stringContaining('no code') }],
])('rejects a redirect with %s', async (_description, parameters, expectedError) => {
  stubRedirect(parameters);

  await expect(googleSignIn.requestIdToken()).rejects.toMatchObject(expectedError);
});

test('rejects when Google refuses the code', async () => {
  stubTokenResponse({ error: 'invalid_grant' });

  await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
});

test('rejects a token response without an ID token', async () => {
  stubTokenResponse({ access_token: 'access-token' });

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('no id_token');
});

test('rejects when the token request times out', async () => {
  fetchStub.mockReturnValue(new Promise(() => {}));

  await Promise.all([
    expect(googleSignIn.requestIdToken()).rejects.toThrow('exceeded 15000 ms'),
    jest.advanceTimersByTimeAsync(15_000),
  ]);
});
