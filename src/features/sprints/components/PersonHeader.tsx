import unassignedIcon from '@iconify-icons/material-symbols/person-off-outline-rounded';
import warningIcon from '@iconify-icons/material-symbols/warning-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Avatar, Badge, IconTile, Text } from '../../../shared/ui';
import type { StandUpReport } from '../model/standUp';

interface CapacityBarProps {
  remainingHours: number;
  capacityHours: number;
}

function CapacityBar({ remainingHours, capacityHours }: CapacityBarProps) {
  const styles = useStyles();
  const totalHours = Math.max(remainingHours, capacityHours, 1);
  const getWidth = (hours: number) => `${(100 * Math.max(0, hours)) / totalHours}%` as const;

  return (
    <View style={styles.bar}>
      <View
        style={[styles.planned, { width: getWidth(Math.min(remainingHours, capacityHours)) }]}
      />
      <View style={[styles.excess, { width: getWidth(remainingHours - capacityHours) }]} />
    </View>
  );
}

/** Opens one person's part of the stand-up with their remaining work against their capacity. */
export function PersonHeader({ report }: { report: StandUpReport }) {
  const { t } = useTranslation('sprints');
  const styles = useStyles();
  const { person, openCount, remainingHours, capacityHours, isOffToday } = report;
  const hasCapacity = capacityHours !== undefined;

  const workloadTexts = [t('standUp.openItems', { count: openCount })];
  if (hasCapacity) {
    workloadTexts.push(t('standUp.hoursOfCapacity', { remainingHours, capacityHours }));
  } else if (remainingHours > 0) {
    workloadTexts.push(t('standUp.hoursLeft', { remainingHours }));
  }

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        {person ? <Avatar identity={person} /> : <IconTile icon={unassignedIcon} />}
        <View style={styles.lines}>
          <View style={styles.nameLine}>
            <Text role="heading" variant="heading" style={styles.name}>
              {person?.displayName ?? t('unassigned')}
            </Text>
            {isOffToday && <Badge label={t('standUp.offToday')} />}
            {hasCapacity && remainingHours > capacityHours && (
              <Badge tone="error" icon={warningIcon} label={t('standUp.overCapacity')} />
            )}
          </View>
          <Text variant="caption" color="mutedText">
            {workloadTexts.join(' · ')}
          </Text>
        </View>
      </View>
      {hasCapacity && <CapacityBar remainingHours={remainingHours} capacityHours={capacityHours} />}
      {person && report.items.length === 0 && (
        <Text variant="bodySmall" color="mutedText">
          {t('standUp.nothingToReport')}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    gap: spacing.ms,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  planned: { backgroundColor: colors.primary },
  excess: { backgroundColor: colors.error },
}));
