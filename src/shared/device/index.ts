export { DeviceStoreContext, useDeviceDispatch, useDeviceSelector } from './deviceStoreHooks';
export {
  draftsSlice,
  preferencesSlice,
  removeAccountData,
  useDraft,
  usePreference,
} from './scopedValues';
export {
  selectIsConnected,
  selectIsForeground,
  setConnected,
  setForeground,
  setServiceReachable,
  statusSlice,
  useIsOffline,
} from './statusSlice';
