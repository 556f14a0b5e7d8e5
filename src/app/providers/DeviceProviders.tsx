import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from '../../features/settings';
import { DeviceStoreContext, setConnected, setForeground } from '../../shared/device';
import { ServicesContext, type Services } from '../../shared/services';
import { loadDeviceStore, type DeviceStore } from '../store/deviceStore';

interface DeviceProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Returns undefined until the stored state has loaded. */
function useDeviceStore(services: Services): DeviceStore | undefined {
  const { keyValueStorage, networkMonitor, appLifecycle } = services;
  const [store, setStore] = useState<DeviceStore>();

  useEffect(() => {
    void loadDeviceStore(keyValueStorage).then(setStore);
  }, [keyValueStorage]);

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
  const store = useDeviceStore(services);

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
              <AppearanceProvider>{children}</AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
