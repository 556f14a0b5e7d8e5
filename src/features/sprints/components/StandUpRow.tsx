import blockedIcon from '@iconify-icons/material-symbols/block-outline';
import staleIcon from '@iconify-icons/material-symbols/hourglass-empty-rounded';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/ui';
import { StateLabel } from '../../workItems';
import type { StandUpItem } from '../model/standUp';
import type { TeamSettings } from '../model/team';
import { SprintItemRow, type SprintItemActions } from './SprintItemRow';

interface StandUpRowProps extends SprintItemActions {
  team: TeamSettings;
  item: StandUpItem;
}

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
    labels.push(t('standUp.stateChange', { previousState }));
  }
  if (hours !== previousHours) {
    labels.push(t('standUp.hoursChange', { previousHours, hours }));
  }
  return labels.length > 0 ? labels : [t('standUp.updated')];
}

export function StandUpRow({ item, ...rowProps }: StandUpRowProps) {
  const { t } = useTranslation('sprints');
  const { project, type, state } = item.workItem;
  const badges = useChangeLabels(item).map((label): ComponentProps<typeof Badge> => ({
    label,
    tone: 'primary',
  }));
  if (item.isStale) {
    badges.unshift({ label: t('standUp.stale'), tone: 'warning', icon: staleIcon });
  }
  if (item.isBlocked) {
    badges.unshift({ label: t('standUp.blocked'), tone: 'error', icon: blockedIcon });
  }

  return (
    <SprintItemRow
      {...rowProps}
      workItem={item.workItem}
      hints={[state, ...badges.map(badge => badge.label)]}
    >
      <StateLabel project={project} type={type} state={state} />
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </SprintItemRow>
  );
}
