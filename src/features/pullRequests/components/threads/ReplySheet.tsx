import { useTranslation } from 'react-i18next';
import { CommentSheet } from '../../../people';
import { useSavePullRequestCommentMutation } from '../../api/threadsApi';
import type { ThreadControls } from '../../hooks/useThreadControls';

/** Opens while `controls` has a `replyThread`. */
export function ReplySheet({ controls }: { controls: ThreadControls }) {
  const { t } = useTranslation('pullRequests');
  const [saveComment] = useSavePullRequestCommentMutation();
  const { pullRequestReference: reference, replyThread: thread, setReplyThread } = controls;

  if (!thread) {
    return null;
  }
  return (
    <CommentSheet
      title={t('threads.replyTo', { name: thread.comments.at(-1)?.author.displayName })}
      project={reference.project}
      draftKey={`pullRequests/${reference.pullRequestId}/reply/${thread.id}`}
      onSubmit={(content, attemptTimes) =>
        saveComment({ reference, threadId: thread.id, content, attemptTimes }).unwrap()
      }
      onClose={() => setReplyThread(undefined)}
    />
  );
}
