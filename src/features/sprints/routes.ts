import type { ScreenDefinitions } from '../../shared/navigation/routes';
import type { Sprint } from './model/sprint';
import { SprintScreen } from './screens/SprintScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    Sprint: { sprint: Sprint; initialTab?: 'overview' | 'standUp' };
  }
}

export const sprintScreens: ScreenDefinitions = { Sprint: { component: SprintScreen } };
