import { useEffect, useState } from 'react';
import type { QueryState } from '../api';

/**
 * Returns an `onEndReached` handler that loads the next page. A list reports its end only once, so
 * the request stays due while a refetch is in flight, and after a page that added no rows.
 */
export function useNextPage(query: QueryState, rowCount: number | undefined): () => void {
  const { hasNextPage, isFetching, error, fetchNextPage, fulfilledTimeStamp } = query;
  const listState = JSON.stringify([query.originalArgs, rowCount]);
  const [listStateAtEnd, setListStateAtEnd] = useState<string>();
  const isAtEnd = rowCount === 0 || listStateAtEnd === listState;
  const shouldFetch = isAtEnd && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage?.();
    }
  }, [shouldFetch, fetchNextPage, fulfilledTimeStamp]);

  return () => setListStateAtEnd(listState);
}
