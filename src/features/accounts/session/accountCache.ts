import { getDownloadDirectory, getListCachePrefix } from '../../../shared/api';
import type { Services } from '../../../shared/services';

async function getListCacheKeys({ keyValueStorage }: Services, accountId: string) {
  const prefix = getListCachePrefix(accountId);
  return (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Returns the approximate size of the account's cached lists and downloaded files, in bytes. */
export async function measureAccountCache(services: Services, accountId: string): Promise<number> {
  const keys = await getListCacheKeys(services, accountId);
  const sizes = await Promise.all([
    services.fileSystem.getDirectorySize(getDownloadDirectory(accountId)),
    ...keys.map(async key => (await services.keyValueStorage.getItem(key))?.length ?? 0),
  ]);
  return sizes.reduce((totalSize, size) => totalSize + size, 0);
}

/** Deletes the account's cached lists and downloaded files, in all of its organizations. */
export async function deleteAccountCache(services: Services, accountId: string): Promise<void> {
  await services.keyValueStorage.removeItems(await getListCacheKeys(services, accountId));
  await services.fileSystem.deleteDirectory(getDownloadDirectory(accountId));
}
