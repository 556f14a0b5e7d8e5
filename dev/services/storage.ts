import type { KeyValueStorage, SecureStorage } from '../../src/shared/services/types';

/** The part of `Map` that the fakes need, so that the preview can back them with localStorage. */
export interface StringMap {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

export function createFakeKeyValueStorage(entries: StringMap): KeyValueStorage {
  return {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItems(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}

export function createFakeSecureStorage(secrets: StringMap): SecureStorage {
  return {
    getSecret: async key => secrets.get(key) ?? null,
    async setSecret(key, secret) {
      secrets.set(key, secret);
    },
    async deleteSecret(key) {
      secrets.delete(key);
    },
  };
}
