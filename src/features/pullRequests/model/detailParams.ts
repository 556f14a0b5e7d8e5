import type { PullRequest, PullRequestReference } from './pullRequest';

const LISTED_DESCRIPTION_LENGTH = 400;

export interface DetailParams extends PullRequestReference {
  /** Shown until the pull request has loaded, and offline. A link provides none. */
  placeholder?: PullRequest;
}

export function getDetailParams(pullRequest: PullRequest): DetailParams {
  const { description = '' } = pullRequest;
  const ellipsis = description.length === LISTED_DESCRIPTION_LENGTH ? '…' : '';
  return {
    project: pullRequest.projectName,
    repository: pullRequest.repositoryId,
    pullRequestId: pullRequest.id,
    placeholder: { ...pullRequest, description: description + ellipsis },
  };
}
