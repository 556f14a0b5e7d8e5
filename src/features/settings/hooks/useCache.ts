import { use, useEffect, useState } from 'react';
import { ReactReduxContext } from 'react-redux';
import { disposeApiStore, type ApiStore } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import { deleteAccountCache, measureAccountCache, useAccounts } from '../../accounts';

/** Measures and clears the cached lists and downloaded files of every account. */
export function useCache() {
  const services = useServices();
  const accounts = useAccounts();
  // Absent when Settings is open outside a scope.
  const apiStore = use(ReactReduxContext)?.store as ApiStore | undefined;
  const [byteCount, setByteCount] = useState<number>();

  useEffect(() => {
    Promise.all(accounts.map(({ id }) => measureAccountCache(services, id))).then(
      sizes => setByteCount(sizes.reduce((totalSize, size) => totalSize + size, 0)),
      () => setByteCount(undefined),
    );
  }, [accounts, services]);

  async function clearCache() {
    await Promise.all(accounts.map(({ id }) => deleteAccountCache(services, id)));
    setByteCount(0);
    if (apiStore) {
      // Query results in memory hold the URIs of the deleted files.
      void disposeApiStore(apiStore);
    }
  }

  return { byteCount, clearCache };
}
