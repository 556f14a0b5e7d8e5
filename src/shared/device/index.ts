export { recordExchange, removeAccountData } from './deviceActions';
export {
  DeviceStoreContext,
  useDeviceDispatch,
  useDeviceSelector,
  useDeviceStore,
} from './deviceStoreHooks';
export {
  draftsSlice,
  preferencesSlice,
  scopedValuesSchema,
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
