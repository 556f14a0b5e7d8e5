import mergeIcon from '@iconify-icons/material-symbols/merge-rounded';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { toApiError } from '../../../../shared/api';
import { useDisclosure } from '../../../../shared/hooks';
import { MutationButton } from '../../../../shared/ui';
import type { Review } from '../../hooks/useReview';
import { usePullRequestUpdate } from '../../hooks/usePullRequestUpdate';
import { canComplete, type CompletionOptions } from '../../model/completion';
import { getBranchNames } from '../../model/branchNames';
import type { PullRequest } from '../../model/pullRequest';
import { CompletionSheet } from './CompletionSheet';

const SOURCE_MOVED_TYPE_KEY = 'GitPullRequestStaleException';

interface CompleteButtonProps {
  review: Review;
  pullRequest: PullRequest;
  variant: 'primary' | 'secondary';
  style: StyleProp<ViewStyle>;
}

export function CompleteButton({ review, pullRequest, ...buttonProps }: CompleteButtonProps) {
  const { t } = useTranslation('pullRequests');
  const sheet = useDisclosure();
  const updatePullRequest = usePullRequestUpdate(review.reference);
  const { reviewedCommitId, detailQuery, isMerging, trackCompletion } = review;

  async function handleFailure(error: unknown) {
    if (toApiError(error).typeKey === SOURCE_MOVED_TYPE_KEY) {
      // The sheet stays open, and explains the new commit once it has loaded.
      await detailQuery.refetch();
    }
    throw error;
  }

  function completePullRequest(commitId: string, completionOptions: CompletionOptions) {
    return updatePullRequest({
      status: 'completed',
      lastMergeSourceCommit: { commitId },
      completionOptions,
    }).then(trackCompletion, handleFailure);
  }

  return (
    <>
      <MutationButton
        {...buttonProps}
        label={t('completion.complete')}
        icon={mergeIcon}
        isPending={isMerging}
        disabled={!canComplete(pullRequest) || reviewedCommitId === undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && reviewedCommitId !== undefined && (
        <CompletionSheet
          review={review}
          repositoryId={pullRequest.repositoryId}
          title={t('completion.title', { id: pullRequest.id })}
          message={t('completion.message', getBranchNames(pullRequest))}
          confirmLabel={t('completion.confirm')}
          onConfirm={options => completePullRequest(reviewedCommitId, options)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
