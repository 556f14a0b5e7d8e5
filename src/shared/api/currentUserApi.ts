import { baseApi, createQueryFn, type OperationContext } from './baseApi';
import type { Identity } from './identity';
import { syncListCache } from './listCacheSync';
import { readQuery } from './readQuery';

const currentUserApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<Identity, void>({
      queryFn: createQueryFn(client => client.getAuthenticatedUser()),
      onQueryStarted: syncListCache,
    }),
  }),
});

export const { useGetCurrentUserQuery } = currentUserApi;

/** Returns the signed-in user's identity in this organization. `ScopeProvider` keeps it loaded. */
export function useCurrentUser(): Identity | undefined {
  return useGetCurrentUserQuery(undefined, { refetchOnMountOrArgChange: false }).currentData;
}

export function readCurrentUser(context: OperationContext): Promise<Identity> {
  return readQuery(context, currentUserApi.endpoints.getCurrentUser, undefined);
}
