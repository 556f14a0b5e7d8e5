export { LinkProvider } from './LinkProvider';
