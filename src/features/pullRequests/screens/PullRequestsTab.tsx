import { useTranslation } from 'react-i18next';
import { getPageItems } from '../../../shared/api';
import { usePreference } from '../../../shared/device';
import { useRefetchOnFocus } from '../../../shared/hooks';
import { useStackNavigation, type ProjectTabProps } from '../../../shared/navigation/routes';
import {
  ChipRow,
  FloatingButton,
  ListSkeleton,
  QueryList,
  SelectChip,
  Tabs,
  Toolbar,
} from '../../../shared/ui';
import type { PullRequestFilter } from '../api/listRequests';
import { useListPullRequestsInfiniteQuery } from '../api/pullRequestsApi';
import { STATE_APPEARANCE } from '../components/appearance';
import { PullRequestRow } from '../components/PullRequestRow';

const INVOLVEMENTS = ['mine', 'assigned', 'all'] as const;
const STATUSES = ['active', 'completed', 'abandoned', 'all'] as const;
const DEFAULT_FILTER: PullRequestFilter = { involvement: 'all', status: 'active' };

export function PullRequestsTab({ project }: ProjectTabProps) {
  const { t } = useTranslation('pullRequests');
  const navigation = useStackNavigation();
  const [storedFilter, setFilter] = usePreference<PullRequestFilter>(
    `pullRequests/filter/${project}`,
  );
  const { involvement, status } = storedFilter ?? DEFAULT_FILTER;
  const listQuery = useListPullRequestsInfiniteQuery({ project, involvement, status });
  // A refetch loads every page again, so a longer list waits for pull-to-refresh.
  useRefetchOnFocus(listQuery, listQuery.currentData?.pages.length === 1);
  const isFiltered = involvement !== DEFAULT_FILTER.involvement || status !== DEFAULT_FILTER.status;
  const showAllAction = { label: t('list.showAll'), onPress: () => setFilter(undefined) };

  return (
    <>
      <Tabs
        tabs={INVOLVEMENTS.map(value => ({ value, label: t(`involvement.${value}`) }))}
        value={involvement}
        onChange={value => setFilter({ involvement: value, status })}
      />
      <Toolbar>
        <ChipRow>
          <SelectChip
            title={t('list.status')}
            options={STATUSES.map(value => ({ value, label: t(`state.${value}`) }))}
            value={status}
            isActive={status !== DEFAULT_FILTER.status}
            onChange={value => setFilter({ involvement, status: value })}
          />
        </ChipRow>
      </Toolbar>
      <QueryList
        // A new filter starts at the top of the list.
        key={`${involvement}/${status}`}
        testID="pull-request-list"
        skeleton={<ListSkeleton hasSecondCaption />}
        query={listQuery}
        items={getPageItems(listQuery.currentData, pullRequest => pullRequest.id)}
        getKey={pullRequest => pullRequest.id}
        empty={{
          icon: STATE_APPEARANCE.active.icon,
          message: status === 'active' ? t(`list.empty.${involvement}`) : t('list.noMatches'),
          action: isFiltered ? showAllAction : undefined,
        }}
        hasFloatingButton
        renderItem={({ item }) => <PullRequestRow pullRequest={item} />}
      />
      <FloatingButton
        label={t('create.title')}
        onPress={() => navigation.navigate('PullRequestCreate', { project })}
      />
    </>
  );
}
