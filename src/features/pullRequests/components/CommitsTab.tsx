import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import { useTranslation } from 'react-i18next';
import { getPageItems } from '../../../shared/api';
import { QueryList } from '../../../shared/ui';
import { CommitRow } from '../../repos';
import { useListPullRequestCommitsInfiniteQuery } from '../api/contentApi';
import type { PullRequestReference } from '../model/pullRequest';

export function CommitsTab({
  pullRequestReference,
}: {
  pullRequestReference: PullRequestReference;
}) {
  const { t } = useTranslation('pullRequests');
  const commitsQuery = useListPullRequestCommitsInfiniteQuery(pullRequestReference);
  const { project, repository } = pullRequestReference;

  return (
    <QueryList
      query={commitsQuery}
      items={getPageItems(commitsQuery.currentData, commit => commit.commitId)}
      getKey={commit => commit.commitId}
      empty={{ icon: commitIcon, message: t('detail.noCommits') }}
      renderItem={({ item }) => (
        <CommitRow project={project} repository={repository} commit={item} />
      )}
    />
  );
}
