import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import {
  createApiStore,
  createHttpClient,
  createListCache,
  disposeApiStore,
  ScopeContext,
} from '../../../shared/api';
import { setServiceReachable, useDeviceDispatch } from '../../../shared/device';
import { useServices } from '../../../shared/services';
import type { Account } from '../accountsSlice';
import { createPatCredentials } from '../credentials/patCredentials';
import { ConnectivitySync } from './ConnectivitySync';

interface ScopeProviderProps {
  account: Account;
  organization: string;
  children: ReactNode;
}

/** Creates the client, cache and store of one scope. Key it by account id and organization. */
export function ScopeProvider({ account, organization, children }: ScopeProviderProps) {
  const services = useServices();
  const dispatch = useDeviceDispatch();
  const [scope] = useState(() => ({
    accountId: account.id,
    organization,
    services,
    listCache: createListCache(services.keyValueStorage, account.id, organization),
    client: createHttpClient({
      services,
      organization,
      credentials: createPatCredentials(services.secureStorage.getSecret(account.tokenRef)),
      onExchange({ host, outcome }) {
        if (host === 'devOps' && (typeof outcome === 'number' || outcome === 'network')) {
          dispatch(setServiceReachable(outcome !== 'network'));
        }
      },
    }),
  }));
  const [store] = useState(() => createApiStore(scope));

  useEffect(
    () => () => {
      void scope.listCache.close();
      void disposeApiStore(store);
    },
    [scope, store],
  );

  return (
    <ScopeContext value={scope}>
      <Provider store={store}>
        <ConnectivitySync />
        {children}
      </Provider>
    </ScopeContext>
  );
}
