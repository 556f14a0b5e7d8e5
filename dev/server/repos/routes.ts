import { createRouter } from '../core/routing';

export const repoRoutes = createRouter();
