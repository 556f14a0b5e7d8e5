import { PendingLinkProvider } from '../features/links';
import { initializeI18n } from '../i18n';
import type { Services } from '../shared/services';
import { ErrorBoundary, ToastHost } from '../shared/ui';
import { AccountRouter } from './navigation/AccountRouter';
import { LaunchScopeProvider } from './navigation/LaunchScopeProvider';
import { DeviceProviders } from './providers/DeviceProviders';

initializeI18n();

export function App({ services }: { services: Services }) {
  return (
    <DeviceProviders services={services}>
      <ErrorBoundary>
        <LaunchScopeProvider>
          <PendingLinkProvider>
            <AccountRouter />
          </PendingLinkProvider>
        </LaunchScopeProvider>
      </ErrorBoundary>
      <ToastHost />
    </DeviceProviders>
  );
}
