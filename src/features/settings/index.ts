export { AppearanceProvider } from './AppearanceProvider';
export { diagnosticsSchema, diagnosticsSlice } from './diagnosticsSlice';
export { settingsScreens } from './routes';
export { settingsSchema, settingsSlice, useSettings } from './settingsSlice';
