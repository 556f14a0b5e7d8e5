import {
  apiPath,
  baseApi,
  createQueryFn,
  mapIdentity,
  syncListCache,
  type HttpClient,
  type Identity,
  type IdentityResponse,
  type OperationContext,
} from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import { deduplicatePeople } from '../model/people';
import { readMyTeams } from './teamsApi';

/** Each team costs one request. Search finds the members of the other teams. */
const MAX_TEAM_COUNT = 8;
const MAX_MEMBERS_PER_TEAM = 200;

interface TeamMemberResponse {
  identity: IdentityResponse & { isContainer?: boolean };
}

async function fetchTeamMembers(client: HttpClient, project: string, teamId: string) {
  const members = await client.getList<TeamMemberResponse>(
    apiPath`/_apis/projects/${project}/teams/${teamId}/members`,
    { params: { $top: MAX_MEMBERS_PER_TEAM } },
  );
  return members.flatMap(({ identity }) => (identity.isContainer ? [] : mapIdentity(identity)));
}

async function fetchProjectMembers(
  client: HttpClient,
  project: string,
  context: OperationContext,
): Promise<Identity[]> {
  const [myTeams, projectTeams] = await Promise.all([
    readMyTeams(context),
    client.getList<{ id: string }>(apiPath`/_apis/projects/${project}/teams`),
  ]);
  const myProjectTeams = myTeams.filter(team =>
    [team.projectId, team.projectName].includes(project),
  );
  const teamIds = [...new Set([...myProjectTeams, ...projectTeams].map(team => team.id))];
  const memberLists = await Promise.all(
    teamIds.slice(0, MAX_TEAM_COUNT).map(teamId => fetchTeamMembers(client, project, teamId)),
  );
  return deduplicatePeople(memberLists.flat()).sort((left, right) =>
    compareText(left.displayName, right.displayName),
  );
}

export const membersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listProjectMembers: build.query<Identity[], string>({
      queryFn: createQueryFn(fetchProjectMembers),
      onQueryStarted: syncListCache,
    }),
  }),
});

export const { useListProjectMembersQuery } = membersApi;
