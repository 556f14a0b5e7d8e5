import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Badge, Panel, Text } from '../../../shared/ui';
import type { WorkItem } from '../../workItems';
import { HISTORY_QUERY_OPTIONS, useGetBurndownHistoryQuery } from '../api/sprintsApi';
import { useSprintCalendar } from '../hooks/useSprintCalendar';
import { useSprintFormatters } from '../hooks/useSprintFormatters';
import {
  buildBurndown,
  getDayTotals,
  getIdealDeviation,
  listHistoryDays,
  type Burndown,
} from '../model/burndown';
import type { DayRange } from '../model/calendar';
import { CHART_HEIGHT_DP } from '../model/chartGeometry';
import type { Sprint } from '../model/sprint';
import { BurndownChart } from './BurndownChart';
import { QueryPlaceholder } from './QueryPlaceholder';

interface BurndownPanelProps {
  sprint: Sprint;
  dates: DayRange;
  workItems: WorkItem[];
}

function TrendBadge({ burndown }: { burndown: Burndown }) {
  const { t } = useTranslation('sprints');
  const deviation = getIdealDeviation(burndown);
  const amount = t(`burndown.amount.${burndown.unit}`, { count: Math.abs(deviation) });

  if (deviation > 0) {
    return <Badge tone="warning" label={t('burndown.behind', { amount })} />;
  }
  const label = deviation < 0 ? t('burndown.ahead', { amount }) : t('burndown.onTrack');
  return <Badge tone="success" label={label} />;
}

export function BurndownPanel({ sprint, dates, workItems }: BurndownPanelProps) {
  const { t } = useTranslation('sprints');
  const styles = useStyles();
  const { formatDay } = useSprintFormatters();
  const { today, calendar } = useSprintCalendar(sprint);
  const historyQuery = useGetBurndownHistoryQuery(
    { ...sprint, days: listHistoryDays(dates, today) },
    HISTORY_QUERY_OPTIONS,
  );
  const history = historyQuery.currentData;
  const todayTotals = getDayTotals(today, workItems, sprint.team);
  const burndown = history && buildBurndown({ dates, calendar, history, todayTotals });

  function describeBurndown({ unit, days }: Burndown): string {
    const values = days.flatMap(({ day, remaining }) =>
      remaining === undefined
        ? []
        : `${formatDay(day)}: ${t(`burndown.amount.${unit}`, { count: remaining })}`,
    );
    return t('burndown.textAlternative', { values: values.join('; ') });
  }

  const legendEntries = [
    { label: t(`burndown.series.${burndown?.unit ?? 'hours'}`), style: styles.remainingSwatch },
    { label: t('burndown.series.ideal'), style: styles.idealSwatch },
    { label: t('burndown.series.nonWorking'), style: styles.nonWorkingSwatch },
  ];

  return (
    <Panel>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('burndown.title')}
        </Text>
        {burndown && today <= dates.end && <TrendBadge burndown={burndown} />}
      </View>
      {burndown ? (
        <BurndownChart days={burndown.days} textAlternative={describeBurndown(burndown)} />
      ) : (
        <QueryPlaceholder query={historyQuery} height={CHART_HEIGHT_DP} />
      )}
      <View aria-hidden style={styles.legend}>
        {legendEntries.map(({ label, style }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={style} />
            <Text variant="caption" color="mutedText">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xxs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  remainingSwatch: {
    width: 14,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  idealSwatch: { width: 14, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.mutedText },
  nonWorkingSwatch: {
    width: 12,
    height: 12,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
