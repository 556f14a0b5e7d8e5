import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { InboxScreen } from './screens/InboxScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    Inbox: undefined;
  }
}

export const inboxScreens: ScreenDefinitions = {
  Inbox: { component: InboxScreen },
};
