import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { ProjectsScreen } from './screens/ProjectsScreen';

export const projectScreens: ScreenDefinitions = {
  Projects: { component: ProjectsScreen },
};
