import type { ScreenDefinitions } from '../../shared/navigation/routes';

export const pipelineScreens: ScreenDefinitions = {};
