import draftIcon from '@iconify-icons/material-symbols/history-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError, toApiError } from '../../../../shared/api';
import { ErrorNotice, Notice } from '../../../../shared/ui';
import type { EditorDraft } from '../model/draft';

interface EditorNoticesProps {
  draft: EditorDraft | undefined;
  /** The failure of the last save, unless it shows at a field. */
  error: unknown;
  isSaving: boolean;
  onRetry: () => void;
  onReload: () => void;
  onDiscard: () => void;
}

/** The messages that stay above the form while it scrolls. */
export function EditorNotices(props: EditorNoticesProps) {
  const { draft, error, isSaving, onRetry, onReload, onDiscard } = props;
  const { t } = useTranslation(['workItems', 'common']);
  const [restoredDraft] = useState(draft);

  const retryAction = isTransientError(error)
    ? { label: t('common:retry'), onPress: onRetry }
    : undefined;
  const errorAction =
    toApiError(error).kind === 'conflict'
      ? { label: t('editor.reload'), onPress: onReload }
      : retryAction;

  return (
    <>
      {error !== undefined && <ErrorNotice error={error} action={errorAction} isFullWidth />}
      {draft?.createdId !== undefined && !isSaving && (
        <Notice
          tone="warning"
          message={t('editor.partlySaved', { id: draft.createdId })}
          isFullWidth
        />
      )}
      {draft && draft === restoredDraft && !draft.createdId && !error && (
        <Notice
          icon={draftIcon}
          message={t('editor.draftRestored')}
          action={{ label: t('editor.discard'), onPress: onDiscard }}
          isFullWidth
        />
      )}
    </>
  );
}
