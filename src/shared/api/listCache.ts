import type { KeyValueStorage } from '../services';
import { createTaskQueue } from '../utils/createTaskQueue';

/** Increment when a cached model changes shape. Entries of another version are cache misses. */
const FORMAT_VERSION = 1;
const MAX_ENTRY_COUNT = 300;
const MAX_ENTRY_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 5_000_000;

export interface CachedResponse {
  key: string;
  body: unknown;
  /** Epoch milliseconds. */
  fetchedAt: number;
}

/** The last list responses of one account and organization. No method rejects. */
export interface ListCache {
  readEntry(key: string): Promise<CachedResponse | null>;
  writeEntry(entry: CachedResponse): Promise<void>;
  /** Refuses later writes, and resolves when the pending ones have finished. */
  close(): Promise<void>;
}

/** The key and serialized length of each entry, most recently written first. */
type CacheIndex = { key: string; length: number }[];

/** Every storage key of the account's list caches starts with this prefix. */
export function getListCachePrefix(accountId: string): string {
  return `cache/${encodeURIComponent(accountId)}/`;
}

function countEntriesWithinLimits(index: CacheIndex): number {
  let totalLength = 0;
  const overflowIndex = index.findIndex(entry => {
    totalLength += entry.length;
    return totalLength > MAX_TOTAL_LENGTH;
  });
  return Math.min(overflowIndex === -1 ? index.length : overflowIndex, MAX_ENTRY_COUNT);
}

export function createListCache(
  storage: KeyValueStorage,
  accountId: string,
  organization: string,
): ListCache {
  const prefix = `${getListCachePrefix(accountId)}${organization}/`;
  const indexKey = `${prefix}index`;
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  async function readJson<Value>(storageKey: string): Promise<Value | null> {
    try {
      return JSON.parse((await storage.getItem(storageKey)) ?? 'null') as Value | null;
    } catch {
      return null;
    }
  }

  async function storeEntry(entry: CachedResponse): Promise<void> {
    const text = JSON.stringify({ ...entry, version: FORMAT_VERSION });
    if (text.length > MAX_ENTRY_LENGTH) {
      return storage.removeItems([prefix + entry.key]);
    }
    const storedIndex = await readJson<CacheIndex>(indexKey);
    const otherEntries = Array.isArray(storedIndex)
      ? storedIndex.filter(({ key }) => key !== entry.key)
      : [];
    const index = [{ key: entry.key, length: text.length }, ...otherEntries];
    const keptCount = countEntriesWithinLimits(index);

    await storage.removeItems(index.slice(keptCount).map(({ key }) => prefix + key));
    await storage.setItem(indexKey, JSON.stringify(index.slice(0, keptCount)));
    await storage.setItem(prefix + entry.key, text);
  }

  return {
    async readEntry(key) {
      const entry = await readJson<CachedResponse & { version: number }>(prefix + key);
      return entry?.version === FORMAT_VERSION ? entry : null;
    },

    async writeEntry(entry) {
      if (!isClosed) {
        // A failed write, as on a full disk, only causes a later cache miss.
        await Promise.allSettled([enqueueTask(() => storeEntry(entry))]);
      }
    },

    close() {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}
