import voteIcon from '@iconify-icons/material-symbols/thumbs-up-down-outline-rounded';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCurrentUser } from '../../../../shared/api';
import { useAsyncAction, useDisclosure } from '../../../../shared/hooks';
import { Icon, MutationButton, OptionSheet, showErrorToast } from '../../../../shared/ui';
import { useSavePullRequestReviewerMutation } from '../../api/pullRequestsApi';
import {
  findReviewer,
  getVoteName,
  VOTE_NAMES,
  VOTES,
  type PullRequest,
  type PullRequestReference,
  type VoteName,
} from '../../model/pullRequest';
import { VOTE_ICONS } from '../appearance';

interface VoteButtonProps {
  pullRequestReference: PullRequestReference;
  pullRequest: PullRequest;
  variant: 'primary' | 'secondary';
  style: StyleProp<ViewStyle>;
}

export function VoteButton({ pullRequestReference, pullRequest, ...buttonProps }: VoteButtonProps) {
  const { t } = useTranslation('pullRequests');
  const sheet = useDisclosure();
  const [saveReviewer] = useSavePullRequestReviewerMutation();
  const { runAction: castVote, isPending } = useAsyncAction(
    (name: VoteName) =>
      saveReviewer({ reference: pullRequestReference, vote: VOTES[name] }).unwrap(),
    showErrorToast,
  );
  const vote = findReviewer(pullRequest, useCurrentUser()?.id)?.vote;
  const voteName = vote ? getVoteName(vote) : undefined;

  return (
    <>
      <MutationButton
        {...buttonProps}
        label={t('vote.title')}
        caption={voteName && t(`vote.results.${voteName}`)}
        icon={voteName ? undefined : voteIcon}
        isPending={isPending}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('vote.title')}
          options={VOTE_NAMES.map(name => ({
            value: name,
            label: t(`vote.actions.${name}`),
            leading: <Icon {...VOTE_ICONS[name]} size={22} />,
          }))}
          selectedValue={voteName}
          isMutation
          onSelect={castVote}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
