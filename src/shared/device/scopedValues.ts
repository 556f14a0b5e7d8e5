import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { useScope } from '../api';
import { removeAccountData } from './deviceActions';
import { useDeviceDispatch, useDeviceSelector } from './deviceStoreHooks';

/** JSON values by account id, then by `<organization>/<key>`. */
export const scopedValuesSchema = v.record(v.string(), v.record(v.string(), v.unknown()));

type ScopedValues = v.InferOutput<typeof scopedValuesSchema>;
type SliceName = 'drafts' | 'preferences';

interface ScopedValueUpdate {
  accountId: string;
  key: string;
  /** Undefined deletes the value. */
  value: unknown;
}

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
