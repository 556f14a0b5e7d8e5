import type { ScreenDefinitions } from '../../shared/navigation/routes';
import type { DiffPosition } from '../repos';
import type { Comparison } from './model/iteration';
import type { PullRequestReference } from './model/pullRequest';
import { PullRequestCreateScreen } from './screens/PullRequestCreateScreen';
import { PullRequestDetailScreen } from './screens/PullRequestDetailScreen';
import { PullRequestDiffScreen } from './screens/PullRequestDiffScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    PullRequestDiff: {
      pullRequestReference: PullRequestReference;
      comparison: Comparison;
      fileIndex: number;
      /** The line to scroll to. */
      position?: DiffPosition;
    };
  }
}

export const pullRequestScreens: ScreenDefinitions = {
  PullRequestDetail: { component: PullRequestDetailScreen },
  PullRequestDiff: { component: PullRequestDiffScreen },
  PullRequestCreate: { component: PullRequestCreateScreen },
};
