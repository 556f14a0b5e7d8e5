import type { KeyValueStorage } from '../services';
import { createTaskQueue } from '../utils/createTaskQueue';

/** Increment when a cached model changes shape. Entries of another version are cache misses. */
const FORMAT_VERSION = 1;
const MAX_ENTRY_COUNT = 300;
const MAX_ENTRY_LENGTH = 2_500_000;
const MAX_TOTAL_LENGTH = 5_000_000;
/** Android cannot read back a value over 2 MB, so a longer entry is stored in several parts. */
const PART_LENGTH = 500_000;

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

function getPartKey(storageKey: string, partIndex: number): string {
  return partIndex === 0 ? storageKey : `${storageKey}#${partIndex}`;
}

/** Escapes surrogates, because storage would corrupt a pair that two parts divide. */
function serializeEntry(entry: CachedResponse): string {
  return JSON.stringify({ ...entry, version: FORMAT_VERSION }).replace(
    /[\ud800-\udfff]/g,
    surrogate => `\\u${surrogate.charCodeAt(0).toString(16)}`,
  );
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

  function getPartKeys({ key, length }: CacheIndex[number]): string[] {
    const partCount = Math.ceil(length / PART_LENGTH);
    return Array.from({ length: partCount }, (_, partIndex) => getPartKey(prefix + key, partIndex));
  }

  async function readJson<Value>(storageKey: string): Promise<Value | null> {
    try {
      let text = '';
      // A short or missing part ends the loop.
      for (let partIndex = 0; text.length === partIndex * PART_LENGTH; partIndex += 1) {
        text += (await storage.getItem(getPartKey(storageKey, partIndex))) ?? '';
      }
      return JSON.parse(text || 'null') as Value | null;
    } catch {
      return null;
    }
  }

  async function storeEntry(entry: CachedResponse): Promise<void> {
    const text = serializeEntry(entry);
    if (text.length > MAX_ENTRY_LENGTH) {
      return storage.removeItems([prefix + entry.key]);
    }
    const storedIndex = await readJson<CacheIndex>(indexKey);
    const previousIndex = Array.isArray(storedIndex) ? storedIndex : [];
    const indexEntry = { key: entry.key, length: text.length };
    const index = [indexEntry, ...previousIndex.filter(({ key }) => key !== entry.key)];
    const keptCount = countEntriesWithinLimits(index);
    // Without its later parts, an entry whose write is interrupted is a miss and never a mixture.
    const laterPartKeys = previousIndex
      .filter(({ key }) => key === entry.key)
      .flatMap(getPartKeys)
      .slice(1);

    await storage.removeItems([...laterPartKeys, ...index.slice(keptCount).flatMap(getPartKeys)]);
    await storage.setItem(indexKey, JSON.stringify(index.slice(0, keptCount)));
    for (const [partIndex, partKey] of getPartKeys(indexEntry).entries()) {
      const offset = partIndex * PART_LENGTH;
      await storage.setItem(partKey, text.slice(offset, offset + PART_LENGTH));
    }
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
