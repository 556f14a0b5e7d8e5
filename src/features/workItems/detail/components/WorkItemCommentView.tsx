import { RichText } from '../../../../shared/richText';
import { CommentView, Markdown } from '../../../people';
import type { WorkItemReference } from '../../api/workItemRequests';
import { convertHtmlToMarkdown } from '../../editor/richText/htmlToMarkdown';
import type { WorkItemComment } from '../api/commentRequests';
import {
  useDeleteWorkItemCommentMutation,
  useEditWorkItemCommentMutation,
} from '../api/commentsApi';

interface WorkItemCommentViewProps extends WorkItemReference {
  comment: WorkItemComment;
}

/** An HTML comment is edited and saved as Markdown that ends in its images' definitions. */
function toEditableMarkdown(comment: WorkItemComment): string {
  if (comment.markdown !== undefined) {
    return comment.markdown;
  }
  const { markdown, imageUrls } = convertHtmlToMarkdown(comment.html);
  const definitions = Object.entries(imageUrls).map(
    ([label, url]) => `[${label}]: ${url.replaceAll(' ', '%20')}`,
  );
  return [markdown, ...definitions].join('\n\n');
}

export function WorkItemCommentView({ project, workItemId, comment }: WorkItemCommentViewProps) {
  const [editComment] = useEditWorkItemCommentMutation();
  const [deleteComment] = useDeleteWorkItemCommentMutation();
  const commentReference = { project, workItemId, commentId: comment.id };

  return (
    <CommentView
      author={comment.author}
      createdDate={comment.createdDate}
      isEdited={comment.isEdited}
      actions={{
        project,
        draftKey: `workItemComment/${workItemId}/${comment.id}`,
        getMarkdown: () => toEditableMarkdown(comment),
        onEdit: markdown => editComment({ ...commentReference, markdown }).unwrap(),
        onDelete: () => deleteComment(commentReference).unwrap(),
      }}
    >
      {comment.html ? (
        <RichText format="html" content={comment.html} />
      ) : (
        <Markdown project={project} content={comment.markdown ?? ''} />
      )}
    </CommentView>
  );
}
