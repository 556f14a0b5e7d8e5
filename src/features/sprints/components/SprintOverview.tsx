import sprintIcon from '@iconify-icons/material-symbols/date-range-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../../../shared/api';
import { spacing } from '../../../shared/theme';
import {
  ListSectionHeader,
  ListSkeleton,
  Panel,
  QueryList,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../shared/ui';
import type { WorkItem } from '../../workItems';
import { useSprintCalendar } from '../hooks/useSprintCalendar';
import { groupByState, type Sprint, type StateGroup } from '../model/sprint';
import { AssigneeLabel } from './AssigneeLabel';
import { BurndownPanel } from './BurndownPanel';
import { SprintItemRow, type SprintItemActions } from './SprintItemRow';
import { SprintSummary } from './SprintSummary';

export interface SprintTabProps extends SprintItemActions {
  sprint: Sprint;
  itemsQuery: QueryState;
  /** Undefined until `itemsQuery` has loaded. */
  workItems: WorkItem[] | undefined;
}

function OverviewSkeleton() {
  return (
    <>
      <Skeleton style={[styles.header, styles.skeletonHeader]}>
        <Panel>
          <SkeletonBlock width="70%" height={40} />
          <SkeletonBlock height={8} />
          <SkeletonBlock width="85%" height={14} />
        </Panel>
        <Panel>
          <SkeletonBlock width="30%" height={22} />
          <SkeletonBlock height={182} />
          <SkeletonBlock width="60%" height={14} />
        </Panel>
      </Skeleton>
      <ListSkeleton rowCount={4} />
    </>
  );
}

function StateHeader({ group }: { group: StateGroup }) {
  const itemCount = (
    <Text variant="caption" color="mutedText">
      {group.workItems.length}
    </Text>
  );
  return <ListSectionHeader title={group.state} trailing={itemCount} />;
}

/** The totals and the burndown, above the items grouped by state. */
export function SprintOverview({ sprint, itemsQuery, workItems, ...actions }: SprintTabProps) {
  const { t } = useTranslation('sprints');
  const { today, capacityQuery } = useSprintCalendar(sprint);
  const { team, iteration } = sprint;
  const { dates } = iteration;
  const rows =
    workItems && groupByState(workItems, team).flatMap(group => [group, ...group.workItems]);

  const header = workItems?.length ? (
    <View style={styles.header}>
      <Panel>
        <SprintSummary sprint={sprint} workItems={workItems} />
      </Panel>
      {dates && dates.start <= today && (
        <BurndownPanel sprint={sprint} dates={dates} workItems={workItems} />
      )}
    </View>
  ) : undefined;

  return (
    <QueryList
      query={itemsQuery}
      items={rows}
      getKey={row => ('id' in row ? row.id : `state/${row.state}`)}
      getItemType={row => ('id' in row ? 'workItem' : 'state')}
      header={header}
      skeleton={<OverviewSkeleton />}
      empty={{ icon: sprintIcon, message: t('emptySprint'), description: t('emptySprintAdvice') }}
      onRefresh={() => Promise.all([itemsQuery.refetch(), capacityQuery.refetch()])}
      renderItem={({ item: row }) =>
        'id' in row ? (
          <SprintItemRow
            team={team}
            workItem={row}
            hints={[row.assignedTo?.displayName ?? t('unassigned')]}
            {...actions}
          >
            <AssigneeLabel assignee={row.assignedTo} />
          </SprintItemRow>
        ) : (
          <StateHeader group={row} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  skeletonHeader: { paddingBottom: 40 },
});
