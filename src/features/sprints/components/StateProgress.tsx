import { View } from 'react-native';
import { defineStyles, radii, spacing, useTheme } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import {
  PROCESS_QUERY_OPTIONS,
  StateDot,
  useListWorkItemTypesQuery,
  type WorkItem,
} from '../../workItems';
import { groupByState } from '../model/sprint';
import type { TeamSettings } from '../model/team';

interface StateProgressProps {
  team: TeamSettings;
  workItems: WorkItem[];
}

/** A bar with one segment per state, the most advanced state first, above its legend. */
export function StateProgress({ team, workItems }: StateProgressProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { currentData: types = [] } = useListWorkItemTypesQuery(
    team.project,
    PROCESS_QUERY_OPTIONS,
  );
  const states = types
    .filter(type => team.sprintTypes.includes(type.name))
    .flatMap(type => type.states);
  const segments = groupByState(workItems, team)
    .map(group => ({
      state: group.state,
      itemCount: group.workItems.length,
      color: states.find(({ name }) => name === group.state)?.color ?? colors.outline,
    }))
    .reverse();

  return (
    <View style={styles.progress}>
      <View style={[styles.bar, segments.length === 0 && styles.emptyBar]}>
        {segments.map(({ state, itemCount, color }) => (
          <View key={state} style={{ flex: itemCount, backgroundColor: color }} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ state, itemCount, color }) => (
          <View key={state} accessible style={styles.legendEntry}>
            <StateDot color={color} />
            <Text variant="caption" color="mutedText">
              {state} <Text variant="caption">{itemCount}</Text>
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  progress: { gap: spacing.sm },
  bar: { height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.full },
  emptyBar: { backgroundColor: colors.surfaceVariant },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
