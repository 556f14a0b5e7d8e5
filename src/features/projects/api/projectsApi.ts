import {
  apiPath,
  baseApi,
  createQueryFn,
  fetchAllPages,
  mapOptionalTime,
  syncListCache,
  type HttpClient,
} from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';

const PAGE_SIZE = 1000;

export interface Project {
  id: string;
  name: string;
  description?: string;
  lastUpdated?: string;
}

interface ProjectResponse {
  id: string;
  name: string;
  description?: string;
  lastUpdateTime?: string;
}

function mapProject({ id, name, description, lastUpdateTime }: ProjectResponse): Project {
  return { id, name, description, lastUpdated: mapOptionalTime(lastUpdateTime) };
}

async function fetchProjects(client: HttpClient): Promise<Project[]> {
  const projects = await fetchAllPages<ProjectResponse>(client, apiPath`/_apis/projects`, {
    params: { $top: PAGE_SIZE },
  });
  return projects.map(mapProject).sort((left, right) => compareText(left.name, right.name));
}

export const { useListProjectsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listProjects: build.query<Project[], void>({
      queryFn: createQueryFn(fetchProjects),
      onQueryStarted: syncListCache,
    }),
  }),
});
