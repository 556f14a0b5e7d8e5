import { apiPath, type ApiPath } from '../../../shared/api';
import type { PullRequestReference } from '../model/pullRequest';

/** Returns the path of the pull request at `reference`, or of its `subresource`. */
export function getPullRequestPath(
  reference: PullRequestReference,
  subresource = apiPath``,
): ApiPath {
  const { project, repository, pullRequestId } = reference;
  const path = apiPath`/${project}/_apis/git/repositories/${repository}/pullrequests/${pullRequestId}`;
  return {
    encoded: path.encoded + subresource.encoded,
    template: path.template + subresource.template,
  };
}
