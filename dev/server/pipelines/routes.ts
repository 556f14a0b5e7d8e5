import { createRouter } from '../core/routing';
import { approvalRoutes } from './approvalRoutes';
import { runContentRoutes } from './runContentRoutes';
import { runRoutes } from './runRoutes';

export const pipelineRoutes = createRouter()
  .route('/', runRoutes)
  .route('/', runContentRoutes)
  .route('/', approvalRoutes);
