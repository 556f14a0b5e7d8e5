export { LinkProvider } from './components/LinkProvider';
export { LinkResultRow } from './components/LinkResultRow';
export { PendingLinkProvider } from './components/PendingLinkProvider';
