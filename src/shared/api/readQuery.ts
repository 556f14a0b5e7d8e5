import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { OperationContext } from './baseApi';
import { getCacheKey } from './listCacheSync';

interface QueryEndpoint<Argument, Result> {
  name: string;
  select(argument: Argument): (state: never) => { data?: Result };
  initiate(
    argument: Argument,
    options: { subscribe: boolean },
  ): ThunkAction<{ unwrap(): Promise<Result> }, unknown, unknown, UnknownAction>;
}

/**
 * Returns the result of another endpoint from inside an operation: from memory, else from the list
 * cache while a request revalidates it, else from the service. Use it for data that rarely changes.
 * A cached result younger than `revalidateAfterMs` causes no request.
 */
export async function readQuery<Argument, Result>(
  { scope, dispatch, getState }: OperationContext,
  endpoint: QueryEndpoint<NoInfer<Argument>, Result>,
  argument: Argument,
  revalidateAfterMs = 0,
): Promise<Result> {
  const { data } = endpoint.select(argument)(getState() as never);
  if (data !== undefined) {
    return data;
  }
  const cachedEntry = await scope.listCache.readEntry(getCacheKey(endpoint.name, argument));
  if (cachedEntry && Date.now() - cachedEntry.fetchedAt < revalidateAfterMs) {
    return cachedEntry.body as Result;
  }
  const request = dispatch(endpoint.initiate(argument, { subscribe: false }));
  return cachedEntry ? (cachedEntry.body as Result) : request.unwrap();
}
