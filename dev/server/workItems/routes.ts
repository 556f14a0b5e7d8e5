import { createRouter } from '../core/routing';

export const workItemRoutes = createRouter();
