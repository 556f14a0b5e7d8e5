import { AppState } from 'react-native';
import type { AppLifecycle } from '../shared/services';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS reports `inactive` under a system prompt or Control Center, with the app still visible.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
