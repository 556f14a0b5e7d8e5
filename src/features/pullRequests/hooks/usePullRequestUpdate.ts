import type { PullRequestUpdate } from '../api/pullRequestRequests';
import { useUpdatePullRequestMutation } from '../api/pullRequestsApi';
import type { PullRequestReference } from '../model/pullRequest';

/** Returns a function that updates the pull request at `reference`, and rejects with an `ApiError`. */
export function usePullRequestUpdate(reference: PullRequestReference) {
  const [updatePullRequest] = useUpdatePullRequestMutation();
  return (update: PullRequestUpdate) => updatePullRequest({ reference, update }).unwrap();
}
