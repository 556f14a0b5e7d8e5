import {
  apiPath,
  createQueryFn,
  fetchAllPages,
  syncListCache,
  type HttpClient,
} from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import { getBranchName, type Repository, type RepositoryReference } from '../model/repository';
import { BRANCH_LIST_TAG, taggedApi } from './tags';

const BRANCH_PAGE_SIZE = 1000;

interface RepositoryResponse {
  id: string;
  name: string;
  defaultBranch?: string | null;
  size?: number;
  isDisabled?: boolean;
}

function mapRepository(response: RepositoryResponse): Repository {
  return {
    id: response.id,
    name: response.name,
    defaultBranch: response.defaultBranch ? getBranchName(response.defaultBranch) : undefined,
    byteCount: response.size,
    isDisabled: response.isDisabled ?? false,
  };
}

/** Disabled repositories go last. */
function compareRepositories(left: Repository, right: Repository): number {
  return Number(left.isDisabled) - Number(right.isDisabled) || compareText(left.name, right.name);
}

async function fetchRepositories(client: HttpClient, project: string): Promise<Repository[]> {
  const responses = await client.getList<RepositoryResponse>(
    apiPath`/${project}/_apis/git/repositories`,
  );
  return responses.map(mapRepository).sort(compareRepositories);
}

async function fetchBranches(client: HttpClient, { project, repository }: RepositoryReference) {
  const refs = await fetchAllPages<{ name: string }>(
    client,
    apiPath`/${project}/_apis/git/repositories/${repository}/refs`,
    { params: { filter: 'heads/', $top: BRANCH_PAGE_SIZE } },
  );
  return refs.map(ref => getBranchName(ref.name));
}

export const { useListRepositoriesQuery, useListBranchesQuery } = taggedApi.injectEndpoints({
  endpoints: build => ({
    listRepositories: build.query<Repository[], string>({
      queryFn: createQueryFn(fetchRepositories),
      onQueryStarted: syncListCache,
    }),
    listBranches: build.query<string[], RepositoryReference>({
      queryFn: createQueryFn(fetchBranches),
      providesTags: [BRANCH_LIST_TAG],
      onQueryStarted: syncListCache,
    }),
  }),
});
