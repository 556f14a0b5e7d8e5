import {
  apiPath,
  createPagingOptions,
  createQueryFn,
  fetchPage,
  type HttpClient,
  type Page,
  type PageRequest,
} from '../../../shared/api';
import {
  mapCommit,
  mapFileChanges,
  type ChangeResponse,
  type Commit,
  type CommitResponse,
  type FileChange,
} from '../../repos';
import { fetchWorkItems, WORK_ITEM_LIST_TAG, type WorkItem } from '../../workItems';
import { MERGE_BASE, type Comparison } from '../model/iteration';
import type { PullRequestReference } from '../model/pullRequest';
import { getPullRequestPath } from './pullRequestPath';
import { getTag, taggedApi } from './tags';

const CHANGE_PAGE_SIZE = 2000;
const COMMIT_PAGE_SIZE = 50;

export interface PullRequestChange extends FileChange {
  /** Lets the service follow a thread's file across iterations. */
  changeTrackingId: number;
}

interface ChangesQuery {
  reference: PullRequestReference;
  comparison: Comparison;
}

interface IterationChangesResponse {
  changeEntries: (ChangeResponse & { changeTrackingId: number })[];
  /** Zero or absent on the last page. */
  nextSkip?: number;
}

async function fetchChanges(client: HttpClient, { reference, comparison }: ChangesQuery) {
  const { iterationId, baseIterationId } = comparison;
  const path = getPullRequestPath(reference, apiPath`/iterations/${iterationId}/changes`);
  const $compareTo = baseIterationId === MERGE_BASE ? undefined : baseIterationId;
  const entries: IterationChangesResponse['changeEntries'] = [];
  let $skip = 0;
  do {
    const params = { $top: CHANGE_PAGE_SIZE, $skip, $compareTo };
    const page = await client.get<IterationChangesResponse>(path, { params });
    entries.push(...page.changeEntries);
    $skip = page.nextSkip ?? 0;
  } while ($skip > 0);

  return entries.flatMap(entry =>
    mapFileChanges([entry]).map(change => ({
      ...change,
      changeTrackingId: entry.changeTrackingId,
    })),
  );
}

async function fetchCommitPage(
  client: HttpClient,
  { queryArg: reference, pageParam }: PageRequest<PullRequestReference, string | null>,
): Promise<Page<Commit, string | null>> {
  const path = getPullRequestPath(reference, apiPath`/commits`);
  const options = { params: { $top: COMMIT_PAGE_SIZE } };
  const page = await fetchPage<CommitResponse>(client, path, options, pageParam);
  return { ...page, items: page.items.map(mapCommit) };
}

async function fetchLinkedWorkItems(
  client: HttpClient,
  reference: PullRequestReference,
): Promise<WorkItem[]> {
  const links = await client.getList<{ id: string }>(
    getPullRequestPath(reference, apiPath`/workitems`),
  );
  // A linked item can belong to any project.
  return fetchWorkItems(client, { ids: links.map(({ id }) => Number(id)) });
}

export const {
  useListPullRequestChangesQuery,
  useListPullRequestCommitsInfiniteQuery,
  useListPullRequestWorkItemsQuery,
} = taggedApi.enhanceEndpoints({ addTagTypes: [WORK_ITEM_LIST_TAG] }).injectEndpoints({
  endpoints: build => ({
    listPullRequestChanges: build.query<PullRequestChange[], ChangesQuery>({
      queryFn: createQueryFn(fetchChanges),
    }),
    listPullRequestCommits: build.infiniteQuery<
      Page<Commit, string | null>,
      PullRequestReference,
      string | null
    >({
      infiniteQueryOptions: createPagingOptions<string | null>(null),
      queryFn: createQueryFn(fetchCommitPage),
      providesTags: (_result, _error, reference) => [getTag('PullRequest', reference)],
    }),
    listPullRequestWorkItems: build.query<WorkItem[], PullRequestReference>({
      queryFn: createQueryFn(fetchLinkedWorkItems),
      providesTags: [WORK_ITEM_LIST_TAG],
    }),
  }),
});
