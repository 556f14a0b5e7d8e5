import teamIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasQueryFailed, type QueryState } from '../../../shared/api';
import { useIsOffline } from '../../../shared/device';
import { spacing } from '../../../shared/theme';
import { Badge, InlineQueryError, QueryList, Text } from '../../../shared/ui';
import { useGetStandUpHistoryQuery } from '../api/sprintsApi';
import { useSprintCalendar } from '../hooks/useSprintCalendar';
import { useSprintFormatters } from '../hooks/useSprintFormatters';
import { subtractWorkingDays } from '../model/calendar';
import { buildStandUp } from '../model/standUp';
import { PersonHeader } from './PersonHeader';
import type { SprintTabProps } from './SprintOverview';
import { StandUpRow } from './StandUpRow';

/** The sprint by person: what is in progress, what has changed, and what is blocked or stale. */
export function StandUp({ sprint, itemsQuery, workItems, ...actions }: SprintTabProps) {
  const { t } = useTranslation('sprints');
  const { formatWeekday } = useSprintFormatters();
  const isOffline = useIsOffline();
  const { today, calendar, capacityQuery } = useSprintCalendar(sprint);
  const lastWorkingDay = subtractWorkingDays(today, 1, calendar);
  const historyQuery = useGetStandUpHistoryQuery({ ...sprint, lastWorkingDay });
  const secondaryQueries: QueryState[] = [capacityQuery, historyQuery];
  const failedQuery = secondaryQueries.find(hasQueryFailed);

  const reports =
    workItems &&
    buildStandUp({
      sprint,
      workItems,
      today,
      capacity: capacityQuery.currentData,
      history: historyQuery.currentData,
    });
  const items = reports?.flatMap(report => report.items) ?? [];
  const blockedCount = items.filter(item => item.isBlocked).length;
  const staleCount = items.filter(item => item.isStale).length;

  const header = (
    <View style={styles.header}>
      {failedQuery && !isOffline && <InlineQueryError query={failedQuery} />}
      <View style={styles.summary}>
        <Text variant="label" color="mutedText" style={styles.period}>
          {t('standUp.since', { weekday: formatWeekday(lastWorkingDay) })}
        </Text>
        {blockedCount > 0 && (
          <Badge tone="error" label={t('standUp.blockedCount', { blockedCount })} />
        )}
        {staleCount > 0 && <Badge tone="warning" label={t('standUp.staleCount', { staleCount })} />}
      </View>
    </View>
  );

  return (
    <QueryList
      query={itemsQuery}
      items={reports?.flatMap(report => [report, ...report.items])}
      getKey={row => ('workItem' in row ? row.workItem.id : `person/${row.person?.id ?? ''}`)}
      getItemType={row => ('workItem' in row ? 'workItem' : 'person')}
      header={reports?.length ? header : undefined}
      empty={{ icon: teamIcon, message: t('emptySprint'), description: t('emptySprintAdvice') }}
      onRefresh={() => Promise.all([itemsQuery, ...secondaryQueries].map(query => query.refetch()))}
      renderItem={({ item: row }) =>
        'workItem' in row ? (
          <StandUpRow team={sprint.team} item={row} {...actions} />
        ) : (
          <PersonHeader report={row} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  period: { flexGrow: 1 },
});
