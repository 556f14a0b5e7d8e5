export { AppearanceProvider } from './AppearanceProvider';
export { settingsSlice } from './settingsSlice';
export { settingsScreens } from './routes';
