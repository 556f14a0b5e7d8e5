import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { sprintScreens } from '../sprints';

export const boardScreens: ScreenDefinitions = sprintScreens;
