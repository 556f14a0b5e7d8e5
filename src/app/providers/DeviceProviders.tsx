import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SessionProvider } from '../../features/accounts';
import { AppearanceProvider } from '../../features/settings';
import { DeviceStoreContext, setConnected, setForeground } from '../../shared/device';
import { ServicesContext, type Services } from '../../shared/services';
import { showToast } from '../../shared/ui';
import { loadDeviceStore, type DeviceStore } from '../store/deviceStore';

interface DeviceProvidersProps {
  services: Services;
  children: ReactNode;
}

function showWriteFailure() {
  showToast({
    tone: 'error',
    message: t('settings:storage.writeFailed'),
    description: t('settings:storage.writeFailedDescription'),
  });
}

/** Returns undefined until the stored state has loaded. */
function useLoadedDeviceStore(services: Services): DeviceStore | undefined {
  const { networkMonitor, appLifecycle } = services;
  const [store, setStore] = useState<DeviceStore>();

  useEffect(() => {
    void loadDeviceStore(services, showWriteFailure).then(setStore);
  }, [services]);

  useEffect(
    () => store && networkMonitor.subscribe(value => store.dispatch(setConnected(value))),
    [store, networkMonitor],
  );

  useEffect(
    () => store && appLifecycle.subscribe(value => store.dispatch(setForeground(value))),
    [store, appLifecycle],
  );

  return store;
}

export function DeviceProviders({ services, children }: DeviceProvidersProps) {
  const store = useLoadedDeviceStore(services);

  // Rendering before the settings have loaded would flash the wrong theme.
  if (!store) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <Provider store={store} context={DeviceStoreContext}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <SessionProvider>{children}</SessionProvider>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
