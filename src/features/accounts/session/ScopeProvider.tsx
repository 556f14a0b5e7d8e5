import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createApiStore, disposeApiStore, ScopeContext } from '../../../shared/api';
import { setServiceReachable, useDeviceDispatch } from '../../../shared/device';
import type { Account } from '../model/account';
import { ConnectivitySync } from './ConnectivitySync';
import { ProfileSync } from './ProfileSync';
import { useSessionManager } from './SessionProvider';

interface ScopeProviderProps {
  account: Account;
  organization: string;
  children: ReactNode;
}

/** Provides the client, cache and store of one scope. Key it by account id and organization. */
export function ScopeProvider({ account, organization, children }: ScopeProviderProps) {
  const { getSession } = useSessionManager();
  const dispatch = useDeviceDispatch();
  const [scope] = useState(() => getSession(account).createScope(organization));
  const [store] = useState(() => createApiStore(scope));

  useEffect(
    () => () => {
      void scope.listCache.close();
      void disposeApiStore(store);
      // The probe ends with the scope, so a failure left set would disable sign-in for good.
      dispatch(setServiceReachable(true));
    },
    [dispatch, scope, store],
  );

  return (
    <ScopeContext value={scope}>
      <Provider store={store}>
        <ConnectivitySync />
        <ProfileSync />
        {children}
      </Provider>
    </ScopeContext>
  );
}
