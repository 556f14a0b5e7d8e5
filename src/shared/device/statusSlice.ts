import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useDeviceSelector } from './deviceStoreHooks';

/** Connectivity and lifecycle state. It is not persisted. */
export const statusSlice = createSlice({
  name: 'status',
  initialState: { isConnected: true, isServiceReachable: true, isForeground: true },
  reducers: {
    setConnected(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isConnected) {
        state.isServiceReachable = true;
      }
      state.isConnected = isConnected;
    },
    setServiceReachable(state, action: PayloadAction<boolean>) {
      state.isServiceReachable = action.payload;
    },
    setForeground(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isConnected || !state.isServiceReachable,
    selectIsConnected: state => state.isConnected,
    selectIsForeground: state => state.isForeground,
  },
});

export const { setConnected, setServiceReachable, setForeground } = statusSlice.actions;
export const { selectIsConnected, selectIsForeground } = statusSlice.selectors;

/** True when the phone has no connection, or has one on which the service is unreachable. */
export function useIsOffline(): boolean {
  return useDeviceSelector(statusSlice.selectors.selectIsOffline);
}
