import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, type SheetProps } from '../../../shared/ui';
import { useCommentDraft, type CommentDraftOptions } from '../hooks/useCommentDraft';
import { CommentInput } from './CommentInput';

interface CommentSheetProps extends SheetProps, CommentDraftOptions {
  /** Context above the field, such as the line that the comment is about. */
  children?: ReactNode;
}

/** Writes or edits one comment, and closes once it is sent. Closing it earlier keeps the draft. */
export function CommentSheet(props: CommentSheetProps) {
  const { title, children, onClose, ...options } = props;
  const { t } = useTranslation(['comments', 'common']);
  const { draft, hasChanges, canSubmit, setDraft, discardDraft, submitDraft } =
    useCommentDraft(options);
  const [isPending, setIsPending] = useState(false);
  const isEditing = options.initialMarkdown !== undefined;

  function handleConfirm() {
    setIsPending(true);
    return submitDraft().finally(() => setIsPending(false));
  }

  return (
    <ConfirmSheet
      title={title}
      confirmLabel={isEditing ? t('common:save') : t('send')}
      disabled={!canSubmit}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {children}
      <CommentInput
        project={options.project}
        draft={draft}
        autoFocus
        isExpanded
        readOnly={isPending}
        onChange={setDraft}
      />
      {isEditing && hasChanges && (
        <Button label={t('discardChanges')} variant="text" onPress={discardDraft} />
      )}
    </ConfirmSheet>
  );
}
