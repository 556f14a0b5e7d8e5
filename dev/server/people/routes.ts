import { createRouter } from '../core/routing';

export const peopleRoutes = createRouter();
