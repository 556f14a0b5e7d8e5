import { createContext } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  type ReactReduxContextValue,
} from 'react-redux';

/** The device store has its own context, because the default one holds the scope's API store. */
export const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);

export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);
export const useDeviceSelector = createSelectorHook(DeviceStoreContext);
export const useDeviceStore = createStoreHook(DeviceStoreContext);
