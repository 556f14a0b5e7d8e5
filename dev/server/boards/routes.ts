import { createRouter } from '../core/routing';

export const boardRoutes = createRouter();
