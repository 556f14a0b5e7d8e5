import { useState, type ReactNode } from 'react';
import { useDeviceStore } from '../../../shared/device';
import { useServices } from '../../../shared/services';
import { createRequiredContext } from '../../../shared/utils/createRequiredContext';
import type { AccountsState } from '../accountsSlice';
import { createSessionManager, type SessionManager } from './sessionManager';

const [SessionContext, useSessionManager] = createRequiredContext<SessionManager>('SessionContext');
export { useSessionManager };

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const deviceStore = useDeviceStore<{ accounts: AccountsState }>();
  const [sessionManager] = useState(() => createSessionManager({ services, deviceStore }));

  return <SessionContext value={sessionManager}>{children}</SessionContext>;
}
