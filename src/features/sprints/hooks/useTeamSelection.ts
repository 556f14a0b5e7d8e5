import { skipToken } from '@reduxjs/toolkit/query/react';
import type { QueryState } from '../../../shared/api';
import { usePreference } from '../../../shared/device';
import { useGetTeamSettingsQuery, useListProjectTeamsQuery } from '../api/sprintsApi';
import { selectTeam, type Team, type TeamSettings } from '../model/team';

export interface TeamSelection {
  project: string;
  /** These three are undefined until they have loaded. */
  teams?: Team[];
  teamId?: string;
  settings?: TeamSettings;
  teamsQuery: QueryState;
  settingsQuery: QueryState;
  setTeamId: (teamId: string) => void;
  /** Reloads the teams and the settings. Requires `teamId`. */
  refetchTeam: () => Promise<unknown>;
}

/** Returns the team that the user last chose in `project`, with its settings. */
export function useTeamSelection(project: string): TeamSelection {
  const [preferredId, setTeamId] = usePreference<string>(`team/${project}`);
  const teamsQuery = useListProjectTeamsQuery(project);
  const teams = teamsQuery.currentData;
  const teamId = teams && selectTeam(teams, preferredId)?.id;
  const settingsQuery = useGetTeamSettingsQuery(teamId ? { project, teamId } : skipToken);

  return {
    project,
    teams,
    teamId,
    settings: settingsQuery.currentData,
    teamsQuery,
    settingsQuery,
    setTeamId,
    refetchTeam: () => Promise.all([teamsQuery.refetch(), settingsQuery.refetch()]),
  };
}
