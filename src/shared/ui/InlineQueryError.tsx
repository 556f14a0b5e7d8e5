import { hasQueryFailed, type QueryState } from '../api';
import { ErrorNotice } from './Notice';

/** Shows the failure of the query that fills one section of a screen, and otherwise nothing. */
export function InlineQueryError({ query }: { query: QueryState }) {
  const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return hasQueryFailed(query) && <ErrorNotice error={query.error} onRetry={retryRequest} />;
}
