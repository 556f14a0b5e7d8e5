import { createRouter } from '../core/routing';
import { itemRoutes } from './itemRoutes';
import { processRoutes } from './processRoutes';
import { queryRoutes } from './queryRoutes';

export const workItemRoutes = createRouter()
  .route('/', itemRoutes)
  .route('/', processRoutes)
  .route('/', queryRoutes);
