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
