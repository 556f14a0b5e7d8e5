import { createRouter } from '../core/routing';
import { detailRoutes } from './detail/routes';
import { itemRoutes } from './itemRoutes';
import { processRoutes } from './processRoutes';
import { queryRoutes } from './queryRoutes';

export const workItemRoutes = createRouter()
  .route('/', itemRoutes)
  .route('/', detailRoutes)
  .route('/', processRoutes)
  .route('/', queryRoutes);
