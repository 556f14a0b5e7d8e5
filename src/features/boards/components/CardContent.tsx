import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, spacing, useTheme } from '../../../shared/theme';
import { Badge, Text } from '../../../shared/ui';
import { AssigneeLabel, isBlockedLabel } from '../../sprints';
import { useWorkItemType, WorkItemTypeIcon, type WorkItem } from '../../workItems';

const MAX_TAG_COUNT = 3;

interface CardContentProps {
  card: WorkItem;
  /** The field that holds the estimate, such as story points. */
  effortField?: string;
}

export function CardContent({ card, effortField }: CardContentProps) {
  const { t } = useTranslation('boards');
  const styles = useStyles();
  const { colors } = useTheme();
  const { id, project, type, title, tags, assignedTo } = card;
  const typeColor = useWorkItemType(project, type)?.color ?? colors.outline;
  const effort = effortField && card.fields[effortField];

  return (
    <View style={styles.card}>
      <View style={[styles.typeEdge, { backgroundColor: typeColor }]} />
      <View style={styles.content}>
        <View style={styles.header}>
          <WorkItemTypeIcon project={project} type={type} size={16} />
          <Text variant="caption" color="mutedText">
            {typeof effort === 'number' ? `#${id} · ${t('points', { count: effort })}` : `#${id}`}
          </Text>
        </View>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        <View style={styles.footer}>
          <AssigneeLabel assignee={assignedTo} />
          <View style={styles.tags}>
            {tags.slice(0, MAX_TAG_COUNT).map(tag => (
              <Badge key={tag} label={tag} tone={isBlockedLabel(tag) ? 'error' : 'neutral'} />
            ))}
            {tags.length > MAX_TAG_COUNT && <Badge label={`+${tags.length - MAX_TAG_COUNT}`} />}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  typeEdge: { width: 3 },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.ms },
  header: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xxs,
  },
  tags: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
}));
