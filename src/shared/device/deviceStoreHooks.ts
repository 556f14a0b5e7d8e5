import { createContext } from 'react';
import { createDispatchHook, createSelectorHook, type ReactReduxContextValue } from 'react-redux';

/** The device store has its own context, because the default one holds the scope's API store. */
export const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);

export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);
export const useDeviceSelector = createSelectorHook(DeviceStoreContext);
