import type { Person } from '../core/people';
import { getPullRequestTrigger } from '../pipelines/createRun';
import { listRuns, queueRun } from '../pipelines/store';
import { getIteration } from './iterations';
import type { PullRequest } from './pullRequest';

/** Returns the newest run that validates `pullRequest`. Without one, no build policy applies. */
export function findPolicyRun(pullRequest: PullRequest) {
  const { sourceBranch } = getPullRequestTrigger(pullRequest);
  return listRuns(pullRequest.repository.project).find(run => run.sourceBranch === sourceBranch);
}

export function requeuePolicyRun(pullRequest: PullRequest, requestedFor: Person): void {
  const previousRun = findPolicyRun(pullRequest);
  if (previousRun) {
    queueRun(previousRun.definition, {
      ...getPullRequestTrigger(pullRequest),
      sourceVersion: getIteration(pullRequest).source.id,
      requestedFor,
    });
  }
}
