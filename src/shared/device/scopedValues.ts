import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useScope } from '../api';
import { useDeviceDispatch, useDeviceSelector } from './deviceStoreHooks';

/** JSON values by account id, then by `<organization>/<key>`. */
type ScopedValues = Record<string, Record<string, unknown>>;
type SliceName = 'drafts' | 'preferences';

interface ScopedValueUpdate {
  accountId: string;
  key: string;
  /** Undefined deletes the value. */
  value: unknown;
}

/** Dispatched at sign-out with the account id. Each slice deletes what it holds for the account. */
export const removeAccountData = createAction<string>('device/removeAccountData');

function createScopedValuesSlice<Name extends SliceName>(name: Name) {
  return createSlice({
    name,
    initialState: (): ScopedValues => ({}),
    reducers: {
      setValue(state, { payload: { accountId, key, value } }: PayloadAction<ScopedValueUpdate>) {
        if (value === undefined) {
          delete state[accountId]?.[key];
        } else {
          state[accountId] = { ...state[accountId], [key]: value };
        }
      },
    },
    extraReducers: builder =>
      builder.addCase(removeAccountData, (state, { payload: accountId }) => {
        delete state[accountId];
      }),
  });
}

export const draftsSlice = createScopedValuesSlice('drafts');
export const preferencesSlice = createScopedValuesSlice('preferences');

function useScopedValue<Value>(slice: typeof draftsSlice | typeof preferencesSlice, name: string) {
  const { accountId, organization } = useScope();
  const dispatch = useDeviceDispatch();
  const key = `${organization}/${name}`;
  const storedValue = useDeviceSelector(
    (state: Record<SliceName, ScopedValues>) => state[slice.name][accountId]?.[key],
  );

  function setValue(value: Value | undefined) {
    dispatch(slice.actions.setValue({ accountId, key, value }));
  }

  return [storedValue as Value | undefined, setValue] as const;
}

/** Unsent input, persisted per account and organization. Setting undefined discards it. */
export function useDraft<Value>(key: string) {
  return useScopedValue<Value>(draftsSlice, key);
}

/** A remembered choice, such as a filter, persisted per account and organization. */
export function usePreference<Value>(key: string) {
  return useScopedValue<Value>(preferencesSlice, key);
}
