/** The part of a query hook's result that the shared components use. */
export interface QueryState {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  endpointName?: string;
  originalArgs?: unknown;
  fulfilledTimeStamp?: number;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

/** A query keeps its `error` while it retries. This is true only once no request is pending. */
export function hasQueryFailed({ error, isFetching }: QueryState): boolean {
  return error !== undefined && !isFetching;
}
