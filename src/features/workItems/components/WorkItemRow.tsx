import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { Avatar, ListRow, Text } from '../../../shared/ui';
import type { WorkItem } from '../model/workItem';
import { StateLabel } from './StateLabel';
import { WorkItemTypeIcon } from './WorkItemTypeIcon';

interface WorkItemRowProps {
  workItem: WorkItem;
  /** Replaces the assignee's avatar. */
  trailing?: ReactNode;
}

export function WorkItemRow({ workItem, trailing }: WorkItemRowProps) {
  const { t } = useTranslation('workItems');
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { id, project, type, title, state, assignedTo, changedDate } = workItem;
  const assignee = assignedTo?.displayName ?? t('unassigned');

  return (
    <ListRow
      aria-label={title}
      accessibilityHint={t('rowHint', { type, id, state, assignee })}
      title={title}
      leading={<WorkItemTypeIcon project={project} type={type} variant="tile" />}
      trailing={trailing ?? (assignedTo && <Avatar identity={assignedTo} size={26} />)}
      onPress={() => navigation.push('WorkItemDetail', { project, workItemId: id })}
    >
      <View style={styles.details}>
        <Text variant="caption" color="mutedText">{`#${id}`}</Text>
        <StateLabel project={project} type={type} state={state} />
        <Text variant="caption" color="mutedText">
          {formatRelativeTime(changedDate)}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.ms },
});
