import { createRouter } from '../core/routing';

export const pullRequestRoutes = createRouter();
