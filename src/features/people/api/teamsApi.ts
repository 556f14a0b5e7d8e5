import {
  apiPath,
  baseApi,
  createQueryFn,
  readQuery,
  syncListCache,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';

const MAX_TEAM_COUNT = 1000;

export interface MyTeam {
  /** Also the team's identity id as a reviewer or an approver. */
  id: string;
  name: string;
  projectId: string;
  projectName: string;
}

async function fetchMyTeams(client: HttpClient): Promise<MyTeam[]> {
  const teams = await client.getList<MyTeam>(apiPath`/_apis/teams`, {
    params: { $mine: true, $top: MAX_TEAM_COUNT, 'api-version': '7.1-preview.3' },
  });
  return teams.map(({ id, name, projectId, projectName }) => ({
    id,
    name,
    projectId,
    projectName,
  }));
}

const teamsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMyTeams: build.query<MyTeam[], void>({
      queryFn: createQueryFn(fetchMyTeams),
      onQueryStarted: syncListCache,
    }),
  }),
});

export const { useListMyTeamsQuery } = teamsApi;

/** Returns the signed-in user's teams in every project of the organization. */
export function readMyTeams(context: OperationContext): Promise<MyTeam[]> {
  return readQuery(context, teamsApi.endpoints.listMyTeams, undefined);
}
