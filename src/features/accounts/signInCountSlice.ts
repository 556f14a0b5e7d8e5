import { createSlice } from '@reduxjs/toolkit';
import { useDeviceSelector } from '../../shared/device';
import { addAccount } from './accountsSlice';

/** Counts the sign-ins since launch. It is not persisted. */
export const signInCountSlice = createSlice({
  name: 'signInCount',
  initialState: 0,
  reducers: {},
  extraReducers: builder => builder.addCase(addAccount, signInCount => signInCount + 1),
  selectors: { selectSignInCount: signInCount => signInCount },
});

export function useSignInCount(): number {
  return useDeviceSelector(signInCountSlice.selectors.selectSignInCount);
}
