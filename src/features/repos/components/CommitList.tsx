import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { getPageItems } from '../../../shared/api';
import { useFormatters } from '../../../shared/hooks';
import { ListSectionHeader, QueryList } from '../../../shared/ui';
import { useListBranchCommitsInfiniteQuery } from '../api/commitsApi';
import { groupCommitsByDay } from '../model/commitListRows';
import type { BranchReference } from '../model/repository';
import { CommitRow } from './CommitRow';

function DayHeader({ date }: { date: string }) {
  const { t } = useTranslation('repos');
  const { formatDate } = useFormatters();

  if (isToday(date)) {
    return <ListSectionHeader title={t('commit.today')} />;
  }
  return <ListSectionHeader title={isYesterday(date) ? t('commit.yesterday') : formatDate(date)} />;
}

export function CommitList({ reference }: { reference: BranchReference }) {
  const { t } = useTranslation('repos');
  const commitsQuery = useListBranchCommitsInfiniteQuery(reference);
  const commits = getPageItems(commitsQuery.currentData, commit => commit.commitId);

  return (
    <QueryList
      testID="commit-list"
      query={commitsQuery}
      items={commits && groupCommitsByDay(commits)}
      getKey={({ kind, commit }) => `${kind}/${commit.commitId}`}
      getItemType={row => row.kind}
      empty={{ icon: commitIcon, message: t('repository.noCommits') }}
      renderItem={({ item: { kind, commit } }) =>
        kind === 'day' ? (
          <DayHeader date={commit.committedDate} />
        ) : (
          <CommitRow
            project={reference.project}
            repository={reference.repository}
            commit={commit}
          />
        )
      }
    />
  );
}
