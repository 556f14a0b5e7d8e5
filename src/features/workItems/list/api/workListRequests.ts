import {
  toApiError,
  type HttpClient,
  type OperationContext,
  type Page,
  type PageRequest,
} from '../../../../shared/api';
import { fetchWorkItemIds, fetchWorkItems } from '../../api/workItemRequests';
import { FIELD } from '../../model/fieldNames';
import type { WorkItem } from '../../model/workItem';
import { hasActiveFilter, type WorkFilters } from '../model/filters';
import { buildListCondition } from '../model/listCondition';
import { parseSearch, type WorkSearch } from '../model/search';
import { fetchSavedQueryIds } from './savedQueries';

export interface WorkListArgument {
  project: string;
  filters: WorkFilters;
  searchText: string;
}

/** WIQL has no offset, so the page parameter is the ids that remain. Null runs the query. */
export interface WorkListPage extends Page<WorkItem, number[] | null> {
  /** Set on the first page when more items match than the list will show. */
  isTruncated?: boolean;
}

interface Matches {
  ids: number[];
  isTruncated?: boolean;
}

const PAGE_SIZE = 50;
const MAX_LISTED_COUNT = 1000;
const RESULT_LIMIT_ERROR_CODE = 'VS402337';
const RECENT_CONDITION = `[${FIELD.changedDate}] >= @Today - 14`;

function fetchNewestIds(client: HttpClient, project: string, condition: string): Promise<number[]> {
  const wiql = `SELECT [System.Id] FROM WorkItems WHERE ${condition} ORDER BY [${FIELD.changedDate}] DESC`;
  return fetchWorkItemIds(client, { project, wiql, top: MAX_LISTED_COUNT });
}

/** The service can refuse over 20,000 matches despite `$top`. The recent ones then remain. */
async function fetchProjectMatches(
  client: HttpClient,
  project: string,
  listCondition: string,
): Promise<Matches> {
  const condition = `[${FIELD.project}] = @project AND ${listCondition}`;
  try {
    const ids = await fetchNewestIds(client, project, condition);
    return { ids, isTruncated: ids.length === MAX_LISTED_COUNT };
  } catch (error) {
    if (!toApiError(error).message?.includes(RESULT_LIMIT_ERROR_CODE)) {
      throw error;
    }
    const ids = await fetchNewestIds(client, project, `${condition} AND ${RECENT_CONDITION}`);
    return { ids, isTruncated: true };
  }
}

async function fetchMatches(
  client: HttpClient,
  argument: WorkListArgument,
  search: WorkSearch,
): Promise<Matches> {
  const { project, searchText } = argument;
  const { savedQuery, ...filters } = argument.filters;
  const condition = buildListCondition(filters, search);
  if (!savedQuery) {
    return fetchProjectMatches(client, project, condition);
  }

  const ids = await fetchSavedQueryIds(client, { project, savedQuery, top: MAX_LISTED_COUNT });
  const isTruncated = ids.length === MAX_LISTED_COUNT;
  const isNarrowed = hasActiveFilter(filters) || searchText !== '';
  if (!isNarrowed || ids.length === 0) {
    return { ids, isTruncated };
  }
  const matchingIds = new Set(
    await fetchNewestIds(client, project, `[System.Id] IN (${ids.join(',')}) AND ${condition}`),
  );
  return { ids: ids.filter(id => matchingIds.has(id)), isTruncated };
}

export async function fetchWorkListPage(
  client: HttpClient,
  { queryArg, pageParam }: PageRequest<WorkListArgument, number[] | null>,
  { scope }: OperationContext,
): Promise<WorkListPage> {
  const search = parseSearch(queryArg.searchText, scope.organization);
  const matches: Matches = pageParam
    ? { ids: pageParam }
    : await fetchMatches(client, queryArg, search);
  // The item with the searched id precedes those that have the number in their title.
  const ids = [
    ...matches.ids.filter(id => id === search.workItemId),
    ...matches.ids.filter(id => id !== search.workItemId),
  ];
  return {
    items: await fetchWorkItems(client, {
      project: queryArg.project,
      ids: ids.slice(0, PAGE_SIZE),
    }),
    nextPageParam: ids.length > PAGE_SIZE ? ids.slice(PAGE_SIZE) : undefined,
    isTruncated: matches.isTruncated,
  };
}
