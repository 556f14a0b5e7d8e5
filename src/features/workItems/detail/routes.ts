import type { ScreenDefinitions } from '../../../shared/navigation/routes';
import { WorkItemDetailScreen } from './screens/WorkItemDetailScreen';
import { WorkItemHistoryScreen } from './screens/WorkItemHistoryScreen';

declare module '../../../shared/navigation/routes' {
  interface Routes {
    WorkItemHistory: { project: string; workItemId: number };
  }
}

export const detailScreens: ScreenDefinitions = {
  WorkItemDetail: { component: WorkItemDetailScreen },
  WorkItemHistory: { component: WorkItemHistoryScreen },
};
