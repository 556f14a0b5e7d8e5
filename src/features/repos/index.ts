export { repoScreens } from './routes';
export { ReposTab } from './screens/ReposTab';
