import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { accountsSlice } from '../../features/accounts';
import { settingsSlice } from '../../features/settings';
import { draftsSlice, preferencesSlice, statusSlice } from '../../shared/device';
import type { KeyValueStorage } from '../../shared/services';
import { persistSlice, readStoredSlices } from './persistence';

const PERSISTED_SLICE_NAMES = ['accounts', 'settings', 'drafts', 'preferences'] as const;

const deviceReducer = combineSlices(
  accountsSlice,
  settingsSlice,
  draftsSlice,
  preferencesSlice,
  statusSlice,
);

/** Creates the store of everything that outlives an account switch. */
export async function loadDeviceStore(storage: KeyValueStorage) {
  const store = configureStore({
    reducer: deviceReducer,
    preloadedState: await readStoredSlices(storage, PERSISTED_SLICE_NAMES),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  PERSISTED_SLICE_NAMES.forEach(sliceName => persistSlice(store, storage, sliceName));
  return store;
}

export type DeviceStore = Awaited<ReturnType<typeof loadDeviceStore>>;
