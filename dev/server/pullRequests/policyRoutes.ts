import { toList } from '../core/paging';
import { createRouter, PROJECT_API, requirePreviewVersion } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { evaluatePolicies, getArtifactId } from './policies';
import { requeuePolicyRun } from './policyRuns';
import type { PullRequest } from './pullRequest';
import { listPullRequests } from './store';

export const policyRoutes = createRouter();

policyRoutes.get(`${PROJECT_API}/policy/evaluations`, context => {
  requirePreviewVersion(context);
  const artifactId = context.req.query('artifactId');
  const pullRequest = listPullRequests(context).find(other => getArtifactId(other) === artifactId);
  if (!pullRequest) {
    const message = `Artifact id '${artifactId}' does not exist or you do not have permission to view it.`;
    throw new ServiceError(404, 'ArtifactNotFoundException', message);
  }
  return context.json(toList(evaluatePolicies(pullRequest)));
});

policyRoutes.patch(`${PROJECT_API}/policy/evaluations/:evaluationId`, context => {
  requirePreviewVersion(context);
  const evaluationId = context.req.param('evaluationId');
  const findEvaluation = (candidate: PullRequest) =>
    evaluatePolicies(candidate).find(evaluation => evaluation.evaluationId === evaluationId);
  const pullRequest = listPullRequests(context).find(findEvaluation);
  if (!pullRequest) {
    const message = `The policy evaluation ${evaluationId} could not be found.`;
    throw new ServiceError(404, 'PolicyEvaluationNotFoundException', message);
  }
  if (findEvaluation(pullRequest)?.configuration.type.displayName === 'Build') {
    requeuePolicyRun(pullRequest, context.var.user);
  }
  return context.json(findEvaluation(pullRequest));
});
