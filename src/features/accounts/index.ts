export { accountsSlice, useActiveAccount } from './accountsSlice';
export { accountScreens } from './routes';
export { ScopeProvider } from './scope/ScopeProvider';
