import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { WorkItemTypeIcon } from '../../components/WorkItemTypeIcon';
import type { WorkItem } from '../../model/workItem';
import { QuickEditChips } from './QuickEditChips';

interface WorkItemHeaderProps {
  workItem: WorkItem;
  onReload: () => void;
}

export function WorkItemHeader({ workItem, onReload }: WorkItemHeaderProps) {
  const { t } = useTranslation('workItemDetail');
  const { formatRelativeTime } = useFormatters();
  const { id, project, type, title, changedDate } = workItem;

  return (
    <View style={styles.header}>
      <View style={styles.typeRow}>
        <WorkItemTypeIcon project={project} type={type} size={18} />
        <Text variant="label" style={styles.type}>{`${type} ${id}`}</Text>
        <Text variant="caption" color="mutedText">
          {t('updated', { time: formatRelativeTime(changedDate) })}
        </Text>
      </View>
      <Text selectable role="heading" variant="title">
        {title}
      </Text>
      <QuickEditChips workItem={workItem} onReload={onReload} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the invisible part of the chips' touch targets.
  header: { gap: spacing.xs, marginBottom: -spacing.xs },
  typeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  type: { flexGrow: 1 },
});
