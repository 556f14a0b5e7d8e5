import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '../../../shared/api';
import { useAsyncAction } from '../../../shared/hooks';
import { spacing } from '../../../shared/theme';
import { ErrorNotice, MutationButton } from '../../../shared/ui';
import { useCommentDraft, type CommentDraftOptions } from '../hooks/useCommentDraft';
import { CommentInput } from './CommentInput';

/** A comment field with a Send button, for a `Screen` footer. */
export function CommentComposer(options: CommentDraftOptions) {
  const { t } = useTranslation('comments');
  const { draft, canSubmit, setDraft, submitDraft } = useCommentDraft(options);
  const [error, setError] = useState<unknown>();

  function sendComment() {
    setError(undefined);
    return submitDraft();
  }

  const { runAction: handleSend, isPending } = useAsyncAction(sendComment, failure =>
    setError(failure),
  );
  const canRetry = canSubmit && isTransientError(error);

  return (
    <View style={styles.composer}>
      {error !== undefined && (
        <ErrorNotice error={error} onRetry={canRetry ? handleSend : undefined} />
      )}
      <CommentInput
        project={options.project}
        draft={draft}
        readOnly={isPending}
        trailing={
          <MutationButton
            label={t('send')}
            disabled={!canSubmit}
            isPending={isPending}
            onPress={handleSend}
          />
        }
        onChange={setDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
