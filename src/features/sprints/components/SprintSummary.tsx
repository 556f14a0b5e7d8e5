import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import type { WorkItem } from '../../workItems';
import { useSprintCalendar } from '../hooks/useSprintCalendar';
import { countWorkingDaysLeft } from '../model/calendar';
import { countOpenItems, sumRemainingWork, type Sprint } from '../model/sprint';
import { StateProgress } from './StateProgress';

const MIN_METRIC_WIDTH_DP = 78;

interface SprintSummaryProps {
  sprint: Sprint;
  workItems: WorkItem[];
}

function Metric({ value, label }: { value: string; label: string }) {
  const flexBasis = MIN_METRIC_WIDTH_DP * useWindowDimensions().fontScale;

  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.metric, { flexBasis }]}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </View>
  );
}

export function SprintSummary({ sprint, workItems }: SprintSummaryProps) {
  const { t } = useTranslation('sprints');
  const { today, calendar } = useSprintCalendar(sprint);
  const { dates } = sprint.iteration;
  const itemCount = workItems.length;
  const doneCount = itemCount - countOpenItems(workItems, sprint.team);

  return (
    <>
      <View style={styles.metrics}>
        <Metric
          value={t('hours', { hours: sumRemainingWork(workItems) })}
          label={t('remainingWork.title')}
        />
        <Metric
          value={t('summary.doneOf', { doneCount, itemCount })}
          label={t('summary.itemsDone')}
        />
        {dates && dates.end >= today && (
          <Metric
            value={String(countWorkingDaysLeft(dates, today, calendar))}
            label={dates.start > today ? t('summary.workingDays') : t('summary.workingDaysLeft')}
          />
        )}
      </View>
      <StateProgress team={sprint.team} workItems={workItems} />
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  metric: { flexGrow: 1 },
});
