import { createFakeKeyValueStorage } from '../../dev/services/storage';
import { createListCache } from '../../src/shared/api/listCache';

const ENTRY = { key: 'projects', body: ['Storefront'], fetchedAt: 1000 };

function createCache() {
  const storedItems = new Map();
  const storage = createFakeKeyValueStorage(storedItems);
  return { storedItems, storage, cache: createListCache(storage, 'maya', 'northwind') };
}

test('returns an entry with the time at which it was fetched', async () => {
  const { cache } = createCache();
  await cache.writeEntry(ENTRY);

  expect(await cache.readEntry('projects')).toMatchObject(ENTRY);
});

test.each([
  ['priya', 'northwind'],
  ['maya', 'fabrikam'],
])('hides an entry from account %s in organization %s', async (accountId, organization) => {
  const { cache, storage } = createCache();
  await cache.writeEntry(ENTRY);

  expect(await createListCache(storage, accountId, organization).readEntry('projects')).toBeNull();
});

test('treats a corrupt entry as a cache miss', async () => {
  const { cache, storedItems } = createCache();
  await cache.writeEntry(ENTRY);
  storedItems.forEach((_value, key) => storedItems.set(key, '{"trunc'));

  expect(await cache.readEntry('projects')).toBeNull();
});

test('stores a long entry in well-formed parts that Android can read back', async () => {
  const { cache, storedItems } = createCache();
  const body = 'a🎁'.repeat(100_000);

  await cache.writeEntry({ ...ENTRY, body });

  const parts = [...storedItems.values()];
  expect(parts.every(part => part.length <= 500_000 && part.isWellFormed())).toBe(true);
  expect((await cache.readEntry('projects')).body).toBe(body);
});

test('deletes the later parts of a long entry that a short one replaces', async () => {
  const { cache, storedItems } = createCache();
  await cache.writeEntry({ ...ENTRY, body: 'x'.repeat(1_200_000) });

  await cache.writeEntry(ENTRY);

  expect([...storedItems.values()].join('').length).toBeLessThan(1000);
});

test('drops the older entry when its replacement is too large to store', async () => {
  const { cache } = createCache();
  await cache.writeEntry(ENTRY);

  await cache.writeEntry({ ...ENTRY, body: 'x'.repeat(2_500_001) });

  expect(await cache.readEntry('projects')).toBeNull();
});

test.each([
  ['count', 301, 1],
  ['total size', 13, 400_000],
])(
  'evicts only the oldest entry when the %s limit is passed',
  async (_limit, entryCount, bodyLength) => {
    const { cache } = createCache();

    for (let index = 0; index < entryCount; index += 1) {
      await cache.writeEntry({ ...ENTRY, key: `list${index}`, body: 'x'.repeat(bodyLength) });
    }

    expect(await cache.readEntry('list0')).toBeNull();
    expect(await cache.readEntry('list1')).not.toBeNull();
  },
);

test('writes nothing after it has closed', async () => {
  const { cache, storedItems } = createCache();
  await cache.close();

  await cache.writeEntry(ENTRY);

  expect(storedItems.size).toBe(0);
});

test('resolves a write that fails on a full disk', async () => {
  const { cache, storage } = createCache();
  storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(cache.writeEntry(ENTRY)).resolves.toBeUndefined();
});
