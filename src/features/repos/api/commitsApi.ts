import {
  apiPath,
  createPagingOptions,
  createQueryFn,
  syncListCache,
  type HttpClient,
  type Page,
  type PageRequest,
} from '../../../shared/api';
import type { Commit, CommitReference } from '../model/commit';
import type { FileChange } from '../model/fileChange';
import type { BranchReference } from '../model/repository';
import {
  mapCommit,
  mapFileChanges,
  type ChangeResponse,
  type CommitResponse,
} from './commitMappers';
import { BRANCH_LIST_TAG, taggedApi } from './tags';

const COMMIT_PAGE_SIZE = 50;
const CHANGE_PAGE_SIZE = 1000;

async function fetchCommits(client: HttpClient, request: PageRequest<BranchReference, number>) {
  const { project, repository, branch } = request.queryArg;
  const responses = await client.getList<CommitResponse>(
    apiPath`/${project}/_apis/git/repositories/${repository}/commits`,
    {
      params: {
        'searchCriteria.itemVersion.version': branch,
        'searchCriteria.includeUserImageUrl': true,
        'searchCriteria.$top': COMMIT_PAGE_SIZE,
        'searchCriteria.$skip': request.pageParam,
      },
    },
  );
  const isLastPage = responses.length < COMMIT_PAGE_SIZE;
  return {
    items: responses.map(mapCommit),
    nextPageParam: isLastPage ? undefined : request.pageParam + COMMIT_PAGE_SIZE,
  };
}

async function fetchCommit(client: HttpClient, { project, repository, commitId }: CommitReference) {
  const path = apiPath`/${project}/_apis/git/repositories/${repository}/commits/${commitId}`;
  return mapCommit(await client.get<CommitResponse>(path));
}

async function fetchCommitChanges(
  client: HttpClient,
  request: PageRequest<CommitReference, number>,
) {
  const { project, repository, commitId } = request.queryArg;
  const { changes = [] } = await client.get<{ changes?: ChangeResponse[] }>(
    apiPath`/${project}/_apis/git/repositories/${repository}/commits/${commitId}/changes`,
    { params: { top: CHANGE_PAGE_SIZE, skip: request.pageParam } },
  );
  const isLastPage = changes.length < CHANGE_PAGE_SIZE;
  return {
    items: mapFileChanges(changes),
    nextPageParam: isLastPage ? undefined : request.pageParam + CHANGE_PAGE_SIZE,
  };
}

const commitsApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    listBranchCommits: build.infiniteQuery<Page<Commit, number>, BranchReference, number>({
      infiniteQueryOptions: createPagingOptions(0),
      queryFn: createQueryFn(fetchCommits),
      providesTags: [BRANCH_LIST_TAG],
      onQueryStarted: syncListCache,
    }),
    getCommit: build.query<Commit, CommitReference>({ queryFn: createQueryFn(fetchCommit) }),
    listCommitChanges: build.infiniteQuery<Page<FileChange, number>, CommitReference, number>({
      infiniteQueryOptions: createPagingOptions(0),
      queryFn: createQueryFn(fetchCommitChanges),
    }),
  }),
});

export const {
  useListBranchCommitsInfiniteQuery,
  useGetCommitQuery,
  useListCommitChangesInfiniteQuery,
} = commitsApi;
