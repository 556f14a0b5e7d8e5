import { createRouter } from '../core/routing';

export const pipelineRoutes = createRouter();
