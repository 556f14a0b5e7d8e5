export { boardScreens } from './routes';
export { BoardsTab } from './screens/BoardsTab';
