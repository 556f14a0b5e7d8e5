import { useDeviceDispatch } from '../../../shared/device';
import { activateAccount, useAccounts, useActiveAccount } from '../accountsSlice';
import { findAccountForOrganization } from '../model/account';

/**
 * Returns a function that activates an organization under a stored account that has it, and
 * reports whether there was one. A switch remounts everything inside `ScopeProvider`.
 */
export function useSwitchToOrganization(): (organization: string) => boolean {
  const dispatch = useDeviceDispatch();
  const accounts = useAccounts();
  const activeAccount = useActiveAccount();

  return organization => {
    const organizationName = organization.toLowerCase();
    const candidates = activeAccount ? [activeAccount, ...accounts] : accounts;
    const account = findAccountForOrganization(candidates, organizationName);
    if (account) {
      dispatch(activateAccount({ accountId: account.id, organizationName }));
    }
    return account !== undefined;
  };
}
