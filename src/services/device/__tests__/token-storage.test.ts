import { getItemAsync } from 'expo-secure-store';

import { tokenStorage } from '@/src/services/device/token-storage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await tokenStorage.writeToken('session-token');
});

test('reads the token that was written', async () => {
  expect(await tokenStorage.readToken()).toBe('session-token');
});

test('reads null after the token is cleared', async () => {
  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads null when the keychain fails', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await tokenStorage.readToken()).toBeNull();
});
