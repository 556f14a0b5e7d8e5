export { projectScreens } from './routes';
