import { loadAuthStore } from '@/src/stores/auth-store';
import { createFakeStorage } from '@/test/support/storage';

const CREDENTIALS = { userId: 'first-user', token: 'first-token', isOnboarded: false };

function createDevice(token: string | null = null) {
  const storage = createFakeStorage(new Map());
  const tokenStorage = {
    readToken: async () => token,
    writeToken: async (value) => void (token = value),
    clearToken: async () => void (token = null),
  };
  const loadStore = () => loadAuthStore(tokenStorage, { storage, onStorageError() {} });
  const loadCredentials = async () => (await loadStore()).getState().credentials;
  return { storage, tokenStorage, loadStore, loadCredentials };
}

test('a fresh install clears the token that the keychain kept', async () => {
  const device = createDevice('token-of-previous-install');

  expect(await device.loadCredentials()).toBeNull();
  expect(await device.tokenStorage.readToken()).toBeNull();
});

test('sign-in and onboarding survive a restart', async () => {
  const device = createDevice();
  const { signIn, completeOnboarding } = (await device.loadStore()).getState();

  await signIn(CREDENTIALS);
  completeOnboarding();

  expect(await device.loadCredentials()).toEqual({ ...CREDENTIALS, isOnboarded: true });
});

test('the token is stored only in the keychain', async () => {
  const device = createDevice();

  await (await device.loadStore()).getState().signIn(CREDENTIALS);

  expect(await device.storage.getItem('auth')).not.toContain(CREDENTIALS.token);
});

test('an account without a readable token is signed out', async () => {
  const device = createDevice();
  await (await device.loadStore()).getState().signIn(CREDENTIALS);

  await device.tokenStorage.clearToken();

  expect(await device.loadCredentials()).toBeNull();
});

test("failed writes never pair one account with another one's token", async () => {
  const device = createDevice();
  const { signIn, signOut } = (await device.loadStore()).getState();
  await signIn(CREDENTIALS);
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk is full.'));

  await signOut();
  await signIn({ userId: 'second-user', token: 'second-token', isOnboarded: true });

  expect(await device.loadCredentials()).toBeNull();
});
