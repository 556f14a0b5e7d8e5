import {
  apiPath,
  readCurrentUser,
  type HttpClient,
  type OperationContext,
  type Page,
  type PageRequest,
} from '../../../shared/api';
import { readMyTeams } from '../../people';
import {
  mergePullRequestLists,
  type PullRequest,
  type PullRequestStatus,
} from '../model/pullRequest';
import { mapPullRequest, type PullRequestResponse } from './pullRequestResponse';

const HALF_PAGE_SIZE = 25;
const MAX_ACTIVE_PULL_REQUESTS = 100;

export type Involvement = 'mine' | 'assigned' | 'all';

export interface PullRequestFilter {
  /** Omit it to search the whole organization. */
  project?: string;
  involvement: Involvement;
  status: PullRequestStatus | 'all';
}

/** The service takes one identity per request. */
interface IdentityCriteria {
  creatorId?: string;
  reviewerId?: string;
}

export interface ListPageParam {
  skip: number;
  /** The searches that may have further results. Absent for the first page. */
  searches?: IdentityCriteria[];
}

async function getSearches(
  { project, involvement }: PullRequestFilter,
  context: OperationContext,
): Promise<IdentityCriteria[]> {
  if (involvement === 'all') {
    return [{}];
  }
  if (involvement === 'mine') {
    return [{ creatorId: (await readCurrentUser(context)).id }];
  }
  // A user's `reviewerId` does not match a pull request that is assigned to one of their teams.
  const [user, teams] = await Promise.all([readCurrentUser(context), readMyTeams(context)]);
  const projectTeams = teams.filter(team => !project || team.projectName === project);
  return [user, ...projectTeams].map(({ id }) => ({ reviewerId: id }));
}

async function searchPullRequests(
  client: HttpClient,
  { project, status, creatorId, reviewerId }: PullRequestFilter & IdentityCriteria,
  range: { $top: number; $skip?: number },
): Promise<PullRequest[]> {
  const path = project
    ? apiPath`/${project}/_apis/git/pullrequests`
    : apiPath`/_apis/git/pullrequests`;
  const pullRequests = await client.getList<PullRequestResponse>(path, {
    params: {
      'searchCriteria.status': status,
      'searchCriteria.creatorId': creatorId,
      'searchCriteria.reviewerId': reviewerId,
      ...range,
    },
  });
  return pullRequests.map(mapPullRequest);
}

/**
 * Only an empty response ends a search: a short one may not be the last. Requesting each page as
 * two parallel halves therefore finds the end of a short list in one round trip.
 */
export async function fetchPullRequestPage(
  client: HttpClient,
  { queryArg: filter, pageParam }: PageRequest<PullRequestFilter, ListPageParam>,
  context: OperationContext,
): Promise<Page<PullRequest, ListPageParam>> {
  const searches = pageParam.searches ?? (await getSearches(filter, context));
  const fetchHalves = ($skip: number) =>
    Promise.all(
      searches.map(search =>
        searchPullRequests(client, { ...filter, ...search }, { $top: HALF_PAGE_SIZE, $skip }),
      ),
    );
  const [firstHalves, secondHalves] = await Promise.all([
    fetchHalves(pageParam.skip),
    fetchHalves(pageParam.skip + HALF_PAGE_SIZE),
  ]);
  const openSearches = searches.filter((_search, index) => secondHalves[index]?.length);
  const nextPageParam = { skip: pageParam.skip + 2 * HALF_PAGE_SIZE, searches: openSearches };

  return {
    items: mergePullRequestLists([...firstHalves, ...secondHalves]),
    nextPageParam: openSearches.length > 0 ? nextPageParam : undefined,
  };
}

/**
 * Returns the active pull requests that the user created (`mine`), or that they or their teams
 * review (`assigned`), up to `MAX_ACTIVE_PULL_REQUESTS` for each identity.
 */
export async function fetchActivePullRequests(
  client: HttpClient,
  criteria: Omit<PullRequestFilter, 'status'>,
  context: OperationContext,
): Promise<PullRequest[]> {
  const filter: PullRequestFilter = { ...criteria, status: 'active' };
  const searches = await getSearches(filter, context);
  const lists = await Promise.all(
    searches.map(search =>
      searchPullRequests(client, { ...filter, ...search }, { $top: MAX_ACTIVE_PULL_REQUESTS }),
    ),
  );
  return mergePullRequestLists(lists);
}

/** Finds a pull request in any project of the organization. */
export async function fetchPullRequestById(
  client: HttpClient,
  pullRequestId: number,
): Promise<PullRequest> {
  const path = apiPath`/_apis/git/pullrequests/${pullRequestId}`;
  return mapPullRequest(await client.get<PullRequestResponse>(path));
}
