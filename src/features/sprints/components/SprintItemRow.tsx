import moreIcon from '@iconify-icons/material-symbols/more-horiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../shared/theme';
import { IconButton, ListRow, Text, Touchable } from '../../../shared/ui';
import { WorkItemTypeIcon, type WorkItem } from '../../workItems';
import { tracksRemainingWork } from '../model/sprint';
import type { TeamSettings } from '../model/team';

export interface SprintItemActions {
  onOpenMenu: (workItem: WorkItem) => void;
  onEditRemainingWork: (workItem: WorkItem) => void;
}

interface SprintItemRowProps extends SprintItemActions {
  team: TeamSettings;
  workItem: WorkItem;
  /** The details that follow the id. */
  children: ReactNode;
  /** The same details in words, for screen readers. */
  hints: string[];
}

export function SprintItemRow(props: SprintItemRowProps) {
  const { team, workItem, children, hints, onOpenMenu, onEditRemainingWork } = props;
  const { t } = useTranslation('sprints');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { id, project, type, title, remainingWork = 0 } = workItem;

  return (
    <View style={styles.row}>
      <ListRow
        aria-label={title}
        accessibilityHint={[`${type} ${id}`, ...hints].join(', ')}
        title={title}
        leading={<WorkItemTypeIcon project={project} type={type} variant="tile" />}
        style={styles.workItem}
        onPress={() => navigation.push('WorkItemDetail', { project, workItemId: id })}
      >
        <View style={styles.details}>
          <Text variant="caption" color="mutedText">{`#${id}`}</Text>
          {children}
        </View>
      </ListRow>
      {tracksRemainingWork(workItem, team) && (
        <Touchable
          aria-label={t('remainingWork.edit', { id, hours: remainingWork })}
          style={styles.hoursTarget}
          onPress={() => onEditRemainingWork(workItem)}
        >
          <Text variant="label" color={remainingWork ? 'text' : 'mutedText'} style={styles.hours}>
            {t('hours', { hours: remainingWork })}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={moreIcon}
        label={t('actions.open', { id })}
        color="mutedText"
        onPress={() => onOpenMenu(workItem)}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
    backgroundColor: colors.surface,
  },
  workItem: { flex: 1, paddingRight: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  hoursTarget: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
  },
  hours: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    textAlign: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
