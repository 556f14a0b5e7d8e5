import type { ApiPath } from './apiPath';
import type { HttpClient, ListResponse, RequestOptions } from './httpTypes';

/** One page of an infinite query. `nextPageParam` is absent on the last page. */
export interface Page<Item, PageParam> {
  items: Item[];
  nextPageParam?: PageParam;
}

/** What the request function of an infinite query receives. */
export interface PageRequest<Argument, PageParam> {
  queryArg: Argument;
  pageParam: PageParam;
}

/** Returns the `infiniteQueryOptions` of an endpoint whose result is a `Page`. */
export function createPagingOptions<PageParam>(initialPageParam: PageParam) {
  return {
    initialPageParam,
    getNextPageParam: (lastPage: Page<unknown, PageParam>) => lastPage.nextPageParam,
  };
}

/** Joins the loaded pages. An item that moved to a later page between requests appears once. */
export function getPageItems<Item>(
  data: { pages: Page<Item, unknown>[] } | undefined,
  getKey: (item: Item) => string | number,
): Item[] | undefined {
  const items = data?.pages.flatMap(page => page.items);
  return items && [...new Map(items.map(item => [getKey(item), item])).values()];
}

/** Fetches one page of a route that pages by the `x-ms-continuationtoken` header. */
export async function fetchPage<Item>(
  client: HttpClient,
  path: ApiPath,
  options: RequestOptions,
  continuationToken: string | null,
): Promise<Page<Item, string>> {
  const response = await client.request<ListResponse<Item>>({
    ...options,
    method: 'GET',
    path,
    params: { ...options.params, continuationToken },
  });
  return { items: response.body.value, nextPageParam: response.continuationToken || undefined };
}

export async function fetchAllPages<Item>(
  client: HttpClient,
  path: ApiPath,
  options: RequestOptions,
): Promise<Item[]> {
  let page = await fetchPage<Item>(client, path, options, null);
  const items = [...page.items];
  while (page.nextPageParam) {
    page = await fetchPage<Item>(client, path, options, page.nextPageParam);
    items.push(...page.items);
  }
  return items;
}

/** Fetches every page of a route that pages by `$top` and `$skip`. */
export async function fetchAllOffsetPages<Item>(
  client: HttpClient,
  path: ApiPath,
  pageSize: number,
): Promise<Item[]> {
  const items: Item[] = [];
  let page: Item[];
  do {
    page = await client.getList<Item>(path, { params: { $top: pageSize, $skip: items.length } });
    items.push(...page);
  } while (page.length === pageSize);
  return items;
}
