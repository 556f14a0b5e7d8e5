import { useTranslation } from 'react-i18next';
import { CommentSheet } from '../../../people';
import { useSavePullRequestCommentMutation } from '../../api/threadsApi';
import type { ThreadControls } from '../../hooks/useThreadControls';

/** Opens while `controls` has a `replyThread`. */
export function ReplySheet({ controls }: { controls: ThreadControls }) {
  const { t } = useTranslation('pullRequests');
  const [saveComment] = useSavePullRequestCommentMutation();
  const { pullRequestKey: key, replyThread: thread, setReplyThread } = controls;

  if (!thread) {
    return null;
  }
  return (
    <CommentSheet
      title={t('threads.replyTo', { name: thread.comments.at(-1)?.author.displayName })}
      project={key.project}
      draftKey={`pullRequests/${key.pullRequestId}/reply/${thread.id}`}
      onSubmit={(content, attemptTimes) =>
        saveComment({ key, threadId: thread.id, content, attemptTimes }).unwrap()
      }
      onClose={() => setReplyThread(undefined)}
    />
  );
}
