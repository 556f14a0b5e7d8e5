import type { Person } from '../core/people';
import { ServiceError } from '../core/serviceError';
import { getIteration } from './iterations';
import { getMergeStatus, queueMerge, setStatus } from './lifecycle';
import { findUnmetPolicy } from './policies';
import { getCurrentTime, type CompletionOptions, type PullRequest } from './pullRequest';
import { addSystemThread } from './threads';

const ZERO_GUID = '00000000-0000-0000-0000-000000000000';

export interface UpdateBody {
  status?: PullRequest['status'];
  isDraft?: boolean;
  autoCompleteSetBy?: { id: string };
  lastMergeSourceCommit?: { commitId: string };
  completionOptions?: CompletionOptions;
}

export function requireStatus({ status }: PullRequest, expectedStatus: PullRequest['status']) {
  if (status !== expectedStatus) {
    const message = 'TF401181: The pull request cannot be edited due to its state.';
    throw new ServiceError(400, 'GitPullRequestNotEditableException', message);
  }
}

function recordUpdate(pullRequest: PullRequest, actor: Person, type: string, action: string) {
  addSystemThread(pullRequest, {
    actor,
    date: getCurrentTime(),
    content: `${actor.displayName} ${action}`,
    properties: { CodeReviewThreadType: type },
  });
}

function queueCompletion(pullRequest: PullRequest, body: UpdateBody, actor: Person): void {
  if (body.lastMergeSourceCommit?.commitId !== getIteration(pullRequest).source.id) {
    const message = 'TF401192: The source branch has been modified since the last merge attempt.';
    throw new ServiceError(409, 'GitPullRequestStaleException', message);
  }
  if (pullRequest.isDraft || getMergeStatus(pullRequest) !== 'succeeded') {
    const message = 'The pull request must be published and free of conflicts.';
    throw new ServiceError(400, 'GitPullRequestNotEditableException', message);
  }
  const policyName = findUnmetPolicy(pullRequest, body.completionOptions?.mergeStrategy);
  if (policyName) {
    const message = `The policy "${policyName}" must pass before the pull request can be completed.`;
    throw new ServiceError(403, 'GitPullRequestUpdateRejectedByPolicyException', message);
  }
  pullRequest.completionOptions = body.completionOptions;
  queueMerge(pullRequest, actor);
}

function updateAutoComplete(pullRequest: PullRequest, body: UpdateBody, actor: Person): void {
  const isEnabled = body.autoCompleteSetBy?.id !== ZERO_GUID;
  if (isEnabled && (body.autoCompleteSetBy?.id !== actor.id || pullRequest.isDraft)) {
    const message = 'autoCompleteSetBy must be the caller, and the pull request must be published.';
    throw new ServiceError(400, 'InvalidArgumentValueException', message);
  }
  pullRequest.autoCompleteSetBy = isEnabled ? actor : undefined;
  pullRequest.completionOptions = body.completionOptions;
  const action = isEnabled ? 'set auto-complete' : 'cancelled auto-complete';
  recordUpdate(pullRequest, actor, 'AutoCompleteUpdate', action);
}

export function applyUpdate(pullRequest: PullRequest, body: UpdateBody, actor: Person): void {
  requireStatus(pullRequest, body.status === 'active' ? 'abandoned' : 'active');

  if (body.isDraft !== undefined) {
    pullRequest.isDraft = body.isDraft;
    const action = body.isDraft
      ? 'marked the pull request as a draft'
      : 'published the pull request';
    recordUpdate(pullRequest, actor, 'IsDraftUpdate', action);
  }
  if (body.autoCompleteSetBy) {
    updateAutoComplete(pullRequest, body, actor);
  }
  if (body.status === 'completed') {
    queueCompletion(pullRequest, body, actor);
  } else if (body.status) {
    setStatus(pullRequest, body.status, actor);
  }
}
