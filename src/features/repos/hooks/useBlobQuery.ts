import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGetBlobsQuery } from '../api/filesApi';
import type { RepositoryReference } from '../model/repository';

/** Loads blobs in parallel, unless `objectIds` is undefined. A blob never changes once loaded. */
export function useBlobQuery(
  { project, repository }: RepositoryReference,
  objectIds: (string | undefined)[] | undefined,
) {
  return useGetBlobsQuery(objectIds ? { project, repository, objectIds } : skipToken, {
    refetchOnMountOrArgChange: false,
  });
}
