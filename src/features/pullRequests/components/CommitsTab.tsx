import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import { useTranslation } from 'react-i18next';
import { getPageItems } from '../../../shared/api';
import { QueryList } from '../../../shared/ui';
import { CommitRow } from '../../repos';
import { useListPullRequestCommitsInfiniteQuery } from '../api/contentApi';
import type { PullRequestKey } from '../model/pullRequest';

export function CommitsTab({ pullRequestKey }: { pullRequestKey: PullRequestKey }) {
  const { t } = useTranslation('pullRequests');
  const commitsQuery = useListPullRequestCommitsInfiniteQuery(pullRequestKey);
  const { project, repository } = pullRequestKey;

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
