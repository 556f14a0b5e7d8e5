import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from './apiError';
import type { HttpClient } from './httpTypes';
import type { Scope } from './scope';

export const STALE_AFTER_SECONDS = 30;
const KEEP_UNUSED_SECONDS = 300;

/** Features add their tag types and endpoints with `enhanceEndpoints` and `injectEndpoints`. */
export const baseApi = createApi({
  // RTK Query's marker for an API in which every endpoint has a `queryFn`.
  baseQuery: fakeBaseQuery<ApiError>(),
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: KEEP_UNUSED_SECONDS,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export interface ApiState {
  api: ReturnType<typeof baseApi.reducer>;
}

export type ApiDispatch = BaseQueryApi['dispatch'] & ThunkDispatch<ApiState, Scope, UnknownAction>;

export interface OperationContext {
  scope: Scope;
  /** Aborted when the caller aborts the query or mutation. */
  signal: AbortSignal;
  dispatch: ApiDispatch;
  getState: () => ApiState;
}

/**
 * Adapts a request function to an endpoint's `queryFn`. RTK Query rejects an undefined result, so
 * an operation with nothing to return resolves null.
 */
export function createQueryFn<Result, Argument = void>(
  operation: (client: HttpClient, argument: Argument, context: OperationContext) => Promise<Result>,
) {
  return async (
    argument: Argument,
    api: BaseQueryApi,
  ): Promise<{ data: Result } | { error: ApiError }> => {
    const context: OperationContext = {
      scope: api.extra as Scope,
      signal: api.signal,
      dispatch: api.dispatch,
      getState: api.getState as () => ApiState,
    };
    try {
      return { data: await operation(context.scope.client, argument, context) };
    } catch (error) {
      return { error: toApiError(error) };
    }
  };
}

/** Returns an `invalidatesTags` callback. A failed write must not reload data under a form. */
export function invalidateOnSuccess<Argument, TagType extends string>(
  getTags: (argument: Argument) => TagDescription<TagType>[],
) {
  return (_result: unknown, error: ApiError | undefined, argument: Argument) =>
    error ? [] : getTags(argument);
}
