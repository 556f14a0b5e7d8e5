import type { PullRequest, PullRequestKey } from './pullRequest';

export interface DetailParams extends PullRequestKey {
  /** Shown until the pull request has loaded, and offline. A link provides none. */
  placeholder?: PullRequest;
}

export function getDetailParams(pullRequest: PullRequest): DetailParams {
  return {
    project: pullRequest.projectName,
    repository: pullRequest.repositoryId,
    pullRequestId: pullRequest.id,
    placeholder: pullRequest,
  };
}
