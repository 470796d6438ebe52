import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/src/services/interfaces';

const TOKEN_KEY = 'pitchfinch.sessionToken';

// iOS may launch the app while the phone is locked, when the default level makes a read fail.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readToken() {
    // Android rejects when the keystore no longer has the key that encrypted the value.
    return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null);
  },
  writeToken(token) {
    return SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
  },
  clearToken() {
    return SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
  },
};
