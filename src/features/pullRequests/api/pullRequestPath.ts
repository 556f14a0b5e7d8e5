import { apiPath, type ApiPath } from '../../../shared/api';
import type { PullRequestKey } from '../model/pullRequest';

/** Returns the path of the pull request at `key`, or of its `subresource`. */
export function getPullRequestPath(key: PullRequestKey, subresource = apiPath``): ApiPath {
  const { project, repository, pullRequestId } = key;
  const path = apiPath`/${project}/_apis/git/repositories/${repository}/pullrequests/${pullRequestId}`;
  return {
    encoded: path.encoded + subresource.encoded,
    template: path.template + subresource.template,
  };
}
