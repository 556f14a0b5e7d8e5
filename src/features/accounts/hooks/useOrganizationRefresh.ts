import { useEffect, useEffectEvent, useState } from 'react';
import { toApiError, type ApiError } from '../../../shared/api';
import { useDeviceDispatch, useIsOffline } from '../../../shared/device';
import { setListedOrganizations } from '../accountsSlice';
import { fetchOrganizationNames } from '../api/profileRequests';
import type { Account } from '../model/account';
import { useSessionManager } from '../session/SessionProvider';

interface RefreshState {
  isLoading: boolean;
  error?: ApiError;
}

/**
 * Updates the stored organizations of an OAuth account on mount and when connectivity changes. It
 * is not an RTK Query endpoint, because an account has no API store until it has an organization.
 */
export function useOrganizationRefresh(account: Account) {
  const { getSession } = useSessionManager();
  const dispatch = useDeviceDispatch();
  const isOffline = useIsOffline();
  const [state, setState] = useState<RefreshState>({ isLoading: !!account.memberId });

  function refreshOrganizations() {
    // A PAT account has no `memberId`, because its token cannot list organizations.
    if (!account.memberId) {
      return;
    }
    setState({ isLoading: true });
    fetchOrganizationNames(getSession(account).getClient(), account.memberId).then(
      names => {
        dispatch(setListedOrganizations({ accountId: account.id, names }));
        setState({ isLoading: false });
      },
      (error: unknown) => setState({ isLoading: false, error: toApiError(error) }),
    );
  }

  const handleConnectivityChange = useEffectEvent(refreshOrganizations);
  useEffect(() => handleConnectivityChange(), [isOffline]);

  return { ...state, refreshOrganizations };
}
