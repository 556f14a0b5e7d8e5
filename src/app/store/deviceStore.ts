import { combineSlices, configureStore, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { accountsSlice, accountsStateSchema, signInCountSlice } from '../../features/accounts';
import {
  diagnosticsSchema,
  diagnosticsSlice,
  settingsSchema,
  settingsSlice,
} from '../../features/settings';
import {
  draftsSlice,
  preferencesSlice,
  scopedValuesSchema,
  statusSlice,
} from '../../shared/device';
import type { Services } from '../../shared/services';
import { persistSlice, readStoredSlices } from './persistence';
import { createSliceStorage, type StorageBackend } from './sliceStorage';

const deviceReducer = combineSlices(
  accountsSlice,
  settingsSlice,
  diagnosticsSlice,
  draftsSlice,
  preferencesSlice,
  signInCountSlice,
  statusSlice,
);

type DeviceState = ReturnType<typeof deviceReducer>;

const isScopedValueUpdate = isAnyOf(
  draftsSlice.actions.setValue,
  preferencesSlice.actions.setValue,
);

/** A screen can save a draft as it unmounts, which is after sign-out has deleted the drafts. */
const dropUpdatesAfterSignOut: Middleware<object, DeviceState> = store => next => action => {
  const { accounts } = store.getState().accounts;
  const isForRemovedAccount =
    isScopedValueUpdate(action) && !accounts.some(({ id }) => id === action.payload.accountId);
  return isForRemovedAccount ? action : next(action);
};

function createSliceStorages({ keyValueStorage, secureStorage }: Services) {
  // With this second copy, the accounts survive a corrupt or unreadable key-value entry.
  const accountsBackup: StorageBackend = {
    getItem: key => secureStorage.getSecret(key),
    setItem: (key, value) => secureStorage.setSecret(key, value),
  };

  return [
    createSliceStorage('accounts', accountsStateSchema, [keyValueStorage, accountsBackup]),
    createSliceStorage('settings', settingsSchema, [keyValueStorage]),
    createSliceStorage('diagnostics', diagnosticsSchema, [keyValueStorage]),
    createSliceStorage('drafts', scopedValuesSchema, [keyValueStorage]),
    createSliceStorage('preferences', scopedValuesSchema, [keyValueStorage]),
  ];
}

/** Creates the store of everything that outlives an account switch. Never rejects. */
export async function loadDeviceStore(services: Services, onWriteFailure: () => void) {
  const storages = createSliceStorages(services);
  const store = configureStore({
    reducer: deviceReducer,
    preloadedState: await readStoredSlices(storages),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        dropUpdatesAfterSignOut,
      ),
  });
  storages.forEach(storage => persistSlice<DeviceState>(store, storage, onWriteFailure));
  return store;
}

export type DeviceStore = Awaited<ReturnType<typeof loadDeviceStore>>;
