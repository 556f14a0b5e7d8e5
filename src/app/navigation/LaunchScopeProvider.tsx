import { createContext, use, useState, type ReactNode } from 'react';
import { useActiveAccount } from '../../features/accounts';

const LaunchScopeContext = createContext(false);

/** True until the user signs in, signs out or switches, all of which lead to Projects. */
export function useIsLaunchScope(): boolean {
  return use(LaunchScopeContext);
}

export function LaunchScopeProvider({ children }: { children: ReactNode }) {
  const account = useActiveAccount();
  const scopeKey = `${account?.id}/${account?.activeOrg}`;
  const [launchScopeKey, setLaunchScopeKey] = useState<string | null>(scopeKey);

  if (launchScopeKey !== null && launchScopeKey !== scopeKey) {
    setLaunchScopeKey(null);
  }
  return <LaunchScopeContext value={launchScopeKey === scopeKey}>{children}</LaunchScopeContext>;
}
