import type { KeyValueStorage } from '@/src/services/interfaces';

import { CACHE_KEY_PREFIX } from './cache-records';

interface UserStorage extends KeyValueStorage {
  /** Removes every key of the user and discards all later writes. */
  erase(): Promise<void>;
}

const USER_KEY_PREFIX = 'user/';

/** Confines `storage` to the keys of one user. */
export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const prefix = `${USER_KEY_PREFIX}${userId}/`;
  let isErased = false;

  const userStorage: UserStorage = {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isErased) await storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async erase() {
      isErased = true;
      const keys = await userStorage.getAllKeys();
      await Promise.all(keys.map((key) => userStorage.removeItem(key)));
    },
  };
  return userStorage;
}

/** Android's storage has room for only one cache. Other users' edits and drafts remain. */
export async function removeOtherUsersCaches(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const obsoleteKeys = keys.filter(
    (key) =>
      key.startsWith(USER_KEY_PREFIX) &&
      key.includes(`/${CACHE_KEY_PREFIX}`) &&
      !key.startsWith(`${USER_KEY_PREFIX}${userId}/`),
  );
  await Promise.all(obsoleteKeys.map((key) => storage.removeItem(key)));
}
