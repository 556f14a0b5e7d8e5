import { apiPath, type ApiPath } from '../../../shared/api';
import { MenuSheet } from '../../../shared/ui';
import { useShareActions } from '../../../shared/ui/useShareActions';
import { useListProjectTeamsQuery } from '../api/sprintsApi';
import type { Sprint } from '../model/sprint';

interface SprintShareMenuProps {
  sprint: Sprint;
  onClose: () => void;
}

/** The address ends with one segment for each node of the iteration path. */
function getTaskboardPath({ team, iteration }: Sprint, teamName: string): ApiPath {
  const teamPath = apiPath`/${team.project}/_sprints/taskboard/${teamName}`;
  const segments = iteration.path.split('\\').map(encodeURIComponent);
  return { ...teamPath, encoded: [teamPath.encoded, ...segments].join('/') };
}

export function SprintShareMenu({ sprint, onClose }: SprintShareMenuProps) {
  const { project, teamId } = sprint.team;
  const { currentData: teams } = useListProjectTeamsQuery(project);
  const teamName = teams?.find(({ id }) => id === teamId)?.name ?? teamId;
  const actions = useShareActions(getTaskboardPath(sprint, teamName));

  return <MenuSheet title={sprint.iteration.name} actions={actions} onClose={onClose} />;
}
