export { BoardsTab } from './screens/BoardsTab';
