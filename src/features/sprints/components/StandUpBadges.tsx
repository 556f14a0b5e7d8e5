import blockedIcon from '@iconify-icons/material-symbols/block-outline';
import staleIcon from '@iconify-icons/material-symbols/hourglass-empty-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Badge } from '../../../shared/ui';
import type { StandUpItem } from '../model/standUp';

/** Returns a short text for each change of the item since the last working day. */
function useChangeLabels({
  workItem,
  isChanged,
  isAdded,
  previousProgress,
}: StandUpItem): string[] {
  const { t } = useTranslation('sprints');
  const { state, remainingWork: hours = 0 } = workItem;
  const { state: previousState, remainingWork: previousHours = 0 } = previousProgress ?? workItem;

  if (!isChanged) {
    return [];
  }
  if (isAdded) {
    return [t('standUp.added')];
  }
  const labels: string[] = [];
  if (state !== previousState) {
    labels.push(t('standUp.stateChange', { previousState, state }));
  }
  if (hours !== previousHours) {
    labels.push(t('standUp.hoursChange', { previousHours, hours }));
  }
  return labels.length > 0 ? labels : [t('standUp.updated')];
}

export function StandUpBadges({ item }: { item: StandUpItem }) {
  const { t } = useTranslation('sprints');
  const changeLabels = useChangeLabels(item);

  if (!item.isBlocked && !item.isStale && !item.isChanged) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {item.isBlocked && <Badge tone="error" icon={blockedIcon} label={t('standUp.blocked')} />}
      {item.isStale && <Badge tone="warning" icon={staleIcon} label={t('standUp.stale')} />}
      {changeLabels.map(label => (
        <Badge key={label} tone="primary" label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs, paddingTop: 2 },
});
