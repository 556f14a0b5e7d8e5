export { workItemScreens } from './routes';
export { WorkTab } from './screens/WorkTab';
