import type { ScreenDefinitions } from '../../shared/navigation/routes';
import type { Pipeline } from './model/pipeline';
import type { TimelineReference } from './model/timeline';
import { RunAttemptScreen } from './screens/RunAttemptScreen';
import { RunDetailScreen } from './screens/RunDetailScreen';
import { RunListScreen } from './screens/RunListScreen';
import { RunLogScreen } from './screens/RunLogScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    RunList: { project: string; pipeline: Pick<Pipeline, 'id' | 'name' | 'queueStatus'> };
    RunAttempt: { timeline: TimelineReference; attempt: number };
    RunLog: { timeline: TimelineReference; nodeId: string; errorLineNumber?: number };
  }
}

export const pipelineScreens: ScreenDefinitions = {
  RunList: { component: RunListScreen },
  RunDetail: { component: RunDetailScreen },
  RunAttempt: { component: RunAttemptScreen },
  RunLog: { component: RunLogScreen },
};
