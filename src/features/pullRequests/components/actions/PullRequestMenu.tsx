import autoCompleteIcon from '@iconify-icons/material-symbols/bolt-outline-rounded';
import cancelAutoCompleteIcon from '@iconify-icons/material-symbols/flash-off-outline-rounded';
import { useTranslation } from 'react-i18next';
import { apiPath, useCurrentUser } from '../../../../shared/api';
import { useAsyncAction, useDisclosure } from '../../../../shared/hooks';
import {
  ConfirmSheet,
  MenuSheet,
  showErrorToast,
  useShareActions,
  type MenuAction,
} from '../../../../shared/ui';
import { CANCEL_AUTO_COMPLETE } from '../../api/pullRequestRequests';
import { usePullRequestUpdate } from '../../hooks/usePullRequestUpdate';
import type { Review } from '../../hooks/useReview';
import { getBranchNames } from '../../model/branchNames';
import type { PullRequest } from '../../model/pullRequest';
import { STATE_APPEARANCE } from '../appearance';
import { CompletionSheet } from './CompletionSheet';

interface PullRequestMenuProps {
  review: Review;
  pullRequest: PullRequest;
  isOpen: boolean;
  onClose: () => void;
}

function getWebPath({ projectName, repositoryName, id }: PullRequest) {
  return apiPath`/${projectName}/_git/${repositoryName}/pullrequest/${id}`;
}

/** The overflow menu. It stays mounted while closed, because it owns the sheets that it opens. */
export function PullRequestMenu({ review, pullRequest, isOpen, onClose }: PullRequestMenuProps) {
  const { t } = useTranslation('pullRequests');
  const { id, title, status, isDraft } = pullRequest;
  const user = useCurrentUser();
  const autoCompleteSheet = useDisclosure();
  const abandonSheet = useDisclosure();
  const updatePullRequest = usePullRequestUpdate(review.reference);
  const { runAction: cancelAutoComplete } = useAsyncAction(
    () => updatePullRequest(CANCEL_AUTO_COMPLETE),
    showErrorToast,
  );
  const shareActions = useShareActions(getWebPath(pullRequest));

  const autoCompleteAction: MenuAction = pullRequest.autoCompleteSetBy
    ? {
        label: t('completion.cancelAutoComplete'),
        icon: cancelAutoCompleteIcon,
        isMutation: true,
        onPress: cancelAutoComplete,
      }
    : {
        label: t('completion.setAutoComplete'),
        caption: isDraft ? t('checks.draft') : undefined,
        icon: autoCompleteIcon,
        isMutation: true,
        disabled: isDraft,
        onPress: autoCompleteSheet.open,
      };
  const abandonAction: MenuAction = {
    label: t('actions.abandon'),
    icon: STATE_APPEARANCE.abandoned.icon,
    isMutation: true,
    isDestructive: true,
    onPress: abandonSheet.open,
  };
  const actions =
    status === 'active' ? [autoCompleteAction, ...shareActions, abandonAction] : shareActions;

  return (
    <>
      {isOpen && (
        <MenuSheet title={t('detail.title', { id })} actions={actions} onClose={onClose} />
      )}
      {autoCompleteSheet.isOpen && user && (
        <CompletionSheet
          review={review}
          repositoryId={pullRequest.repositoryId}
          title={t('list.autoComplete')}
          message={t('completion.autoCompleteMessage', getBranchNames(pullRequest))}
          confirmLabel={t('completion.setAutoComplete')}
          onConfirm={completionOptions =>
            updatePullRequest({ autoCompleteSetBy: { id: user.id }, completionOptions })
          }
          onClose={autoCompleteSheet.close}
        />
      )}
      {abandonSheet.isOpen && (
        <ConfirmSheet
          title={t('actions.abandonTitle', { id })}
          message={t('actions.abandonMessage', { title })}
          confirmLabel={t('actions.abandon')}
          isDestructive
          onConfirm={() => updatePullRequest({ status: 'abandoned' })}
          onClose={abandonSheet.close}
        />
      )}
    </>
  );
}
