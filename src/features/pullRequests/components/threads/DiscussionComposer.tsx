import { CommentComposer } from '../../../people';
import { useCreatePullRequestThreadMutation } from '../../api/threadsApi';
import type { PullRequestKey } from '../../model/pullRequest';

export function DiscussionComposer({ pullRequestKey: key }: { pullRequestKey: PullRequestKey }) {
  const [createThread] = useCreatePullRequestThreadMutation();

  return (
    <CommentComposer
      project={key.project}
      draftKey={`pullRequests/${key.pullRequestId}/comment`}
      onSubmit={(content, attemptTimes) => createThread({ key, content, attemptTimes }).unwrap()}
    />
  );
}
