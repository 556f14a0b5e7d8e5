import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../shared/services';
import { appLifecycle } from './appLifecycle';

export function createNetworkMonitor(): NetworkMonitor {
  // On iOS the reachability probe polls a Google host. Disabling it forces `isInternetReachable`
  // to false, so only `isConnected` is read. `configure` discards existing listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS delivers no network changes to an app in the background.
      const unsubscribeFromLifecycle = appLifecycle.subscribe(isForeground => {
        if (isForeground) {
          void NetInfo.refresh();
        }
      });

      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
      };
    },
  };
}
