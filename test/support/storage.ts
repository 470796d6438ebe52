import type { KeyValueStorage } from '@/src/services/interfaces';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** AsyncStorage over `values`, with the limits that it has on Android. */
export function createFakeStorage(values: Map<string, string>): KeyValueStorage {
  return {
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) throw new Error('Row too big.');
      return value;
    },
    async setItem(key, value) {
      const byteCount = [...new Map(values).set(key, value)].reduce(
        (sum, pair) => sum + Buffer.byteLength(pair[0]) + Buffer.byteLength(pair[1]),
        0,
      );
      if (byteCount > MAX_TOTAL_BYTES) throw new Error('Database or disk is full.');
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
