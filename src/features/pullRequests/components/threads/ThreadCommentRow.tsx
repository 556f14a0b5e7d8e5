import { useTranslation } from 'react-i18next';
import { Text } from '../../../../shared/ui';
import { CommentView, Markdown } from '../../../people';
import {
  useDeletePullRequestCommentMutation,
  useSavePullRequestCommentMutation,
} from '../../api/threadsApi';
import type { PullRequestReference } from '../../model/pullRequest';
import type { ThreadComment } from '../../model/thread';

interface ThreadCommentRowProps {
  pullRequestReference: PullRequestReference;
  threadId: number;
  comment: ThreadComment;
}

export function ThreadCommentRow({
  pullRequestReference,
  threadId,
  comment,
}: ThreadCommentRowProps) {
  const { t } = useTranslation('pullRequests');
  const [saveComment] = useSavePullRequestCommentMutation();
  const [deleteComment] = useDeletePullRequestCommentMutation();
  const { project, pullRequestId } = pullRequestReference;
  const { id: commentId, author, content, publishedDate, isEdited, isDeleted } = comment;
  const commentReference = { reference: pullRequestReference, threadId, commentId };

  if (isDeleted) {
    return (
      <CommentView author={author} createdDate={publishedDate}>
        <Text color="mutedText">{t('threads.deletedComment')}</Text>
      </CommentView>
    );
  }
  return (
    <CommentView
      author={author}
      createdDate={publishedDate}
      isEdited={isEdited}
      actions={{
        project,
        draftKey: `pullRequests/${pullRequestId}/edit/${threadId}/${commentId}`,
        getMarkdown: () => content,
        onEdit: markdown => saveComment({ ...commentReference, content: markdown }).unwrap(),
        onDelete: () => deleteComment(commentReference).unwrap(),
      }}
    >
      <Markdown project={project} content={content} />
    </CommentView>
  );
}
