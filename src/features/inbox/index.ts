export { InboxButton } from './components/InboxButton';
export { InboxList } from './components/InboxList';
export { useInboxCount } from './hooks/useInboxCount';
export { inboxScreens } from './routes';
