import { CommentComposer } from '../../../people';
import { useCreatePullRequestThreadMutation } from '../../api/threadsApi';
import type { PullRequestReference } from '../../model/pullRequest';

export function DiscussionComposer({
  pullRequestReference: reference,
}: {
  pullRequestReference: PullRequestReference;
}) {
  const [createThread] = useCreatePullRequestThreadMutation();

  return (
    <CommentComposer
      project={reference.project}
      draftKey={`pullRequests/${reference.pullRequestId}/comment`}
      onSubmit={(content, attemptTimes) =>
        createThread({ reference, content, attemptTimes }).unwrap()
      }
    />
  );
}
