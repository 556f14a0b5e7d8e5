import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../shared/hooks';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { Icon, IconTile, ListRow, Notice, RowGroup } from '../../../../shared/ui';
import { getBranchName, getShortCommitId } from '../../../repos';
import { getStatusTime, type PullRequest } from '../../model/pullRequest';
import { STATE_APPEARANCE } from '../appearance';

/** Says how a completed or abandoned pull request ended, and links to its merge commit. */
export function OutcomePanel({ pullRequest }: { pullRequest: PullRequest }) {
  const { t } = useTranslation('pullRequests');
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { projectName: project, repositoryId: repository, lastMergeCommit: commitId } = pullRequest;
  const time = formatRelativeTime(getStatusTime(pullRequest));

  if (pullRequest.status === 'abandoned') {
    return <Notice message={t('detail.abandoned', { time })} {...STATE_APPEARANCE.abandoned} />;
  }
  const commitProps = commitId !== undefined && {
    caption: t('detail.mergeCommit', { commit: getShortCommitId(commitId) }),
    trailing: <Icon source={chevronIcon} />,
    onPress: () => navigation.navigate('CommitDetail', { project, repository, commitId }),
  };
  return (
    <RowGroup>
      <ListRow
        title={t('detail.merged', { branch: getBranchName(pullRequest.targetRefName), time })}
        leading={<IconTile {...STATE_APPEARANCE.completed} />}
        {...commitProps}
      />
    </RowGroup>
  );
}
