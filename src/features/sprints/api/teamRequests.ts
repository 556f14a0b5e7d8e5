import { apiPath, fetchAllOffsetPages, type HttpClient } from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import type { Team, TeamReference, TeamSettings } from '../model/team';
import {
  mapTeamSettings,
  type BacklogConfigurationResponse,
  type TeamFieldValuesResponse,
  type TeamSettingsResponse,
} from './teamMappers';

const TEAM_PAGE_SIZE = 500;

type TeamResponse = Pick<Team, 'id' | 'name'>;

export async function fetchTeams(client: HttpClient, project: string): Promise<Team[]> {
  const [teams, { defaultTeam }] = await Promise.all([
    fetchAllOffsetPages<TeamResponse>(
      client,
      apiPath`/_apis/projects/${project}/teams`,
      TEAM_PAGE_SIZE,
    ),
    client.get<{ defaultTeam?: TeamResponse }>(apiPath`/_apis/projects/${project}`),
  ]);
  return teams
    .map(({ id, name }) => ({ id, name, isDefault: id === defaultTeam?.id }))
    .sort((left, right) => compareText(left.name, right.name));
}

export async function fetchTeamSettings(
  client: HttpClient,
  team: TeamReference,
): Promise<TeamSettings> {
  const { project, teamId } = team;
  const [settings, fieldValues, backlogs] = await Promise.all([
    client.get<TeamSettingsResponse>(apiPath`/${project}/${teamId}/_apis/work/teamsettings`),
    client.get<TeamFieldValuesResponse>(
      apiPath`/${project}/${teamId}/_apis/work/teamsettings/teamfieldvalues`,
    ),
    client.get<BacklogConfigurationResponse>(
      apiPath`/${project}/${teamId}/_apis/work/backlogconfiguration`,
    ),
  ]);
  return mapTeamSettings(team, { settings, fieldValues, backlogs });
}
