export { pipelineScreens } from './routes';
export { PipelinesTab } from './screens/PipelinesTab';
