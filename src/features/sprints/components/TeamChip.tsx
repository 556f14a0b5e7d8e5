import teamIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import { useTranslation } from 'react-i18next';
import { SelectChip } from '../../../shared/ui';
import type { TeamSelection } from '../hooks/useTeamSelection';

export function TeamChip({ selection }: { selection: TeamSelection }) {
  const { t } = useTranslation('sprints');

  return (
    <SelectChip
      title={t('team.title')}
      icon={teamIcon}
      options={selection.teams?.map(({ id, name }) => ({ value: id, label: name }))}
      query={selection.teamsQuery}
      value={selection.teamId ?? ''}
      isActive={false}
      onChange={selection.setTeamId}
    />
  );
}
