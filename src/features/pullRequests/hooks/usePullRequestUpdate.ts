import type { PullRequestUpdate } from '../api/pullRequestRequests';
import { useUpdatePullRequestMutation } from '../api/pullRequestsApi';
import type { PullRequestKey } from '../model/pullRequest';

/** Returns a function that updates the pull request at `key`, and rejects with an `ApiError`. */
export function usePullRequestUpdate(key: PullRequestKey) {
  const [updatePullRequest] = useUpdatePullRequestMutation();
  return (update: PullRequestUpdate) => updatePullRequest({ key, update }).unwrap();
}
