import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { detailScreens } from './detail/routes';
import { WorkItemEditorScreen } from './editor/screens/WorkItemEditorScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    /** Edits `workItemId`. Without it, creates an item that starts with the other parameters. */
    WorkItemEditor: {
      /** The project's name. */
      project: string;
      workItemId?: number;
      type?: string;
      areaPath?: string;
      iterationPath?: string;
      parentId?: number;
      isAssignedToMe?: boolean;
    };
  }
}

export const workItemScreens: ScreenDefinitions = {
  ...detailScreens,
  WorkItemEditor: { component: WorkItemEditorScreen, options: { animation: 'slide_from_bottom' } },
};
