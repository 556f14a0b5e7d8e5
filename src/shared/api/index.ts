export {
  isTransientError,
  RequestError,
  toApiError,
  type ApiError,
  type ApiErrorKind,
} from './apiError';
export { apiPath, type ApiPath } from './apiPath';
export { createApiStore, disposeApiStore, useApiDispatch, type ApiStore } from './apiStore';
export { REQUEST_TIMEOUT_MS } from './attemptRunner';
export {
  baseApi,
  createQueryFn,
  invalidateOnSuccess,
  STALE_AFTER_SECONDS,
  type ApiDispatch,
  type ApiState,
  type OperationContext,
} from './baseApi';
export { readCurrentUser, useCurrentUser, useGetCurrentUserQuery } from './currentUserApi';
export { downloadFile, getDownloadDirectory } from './downloads';
export { createHttpClient } from './httpClient';
export type * from './httpTypes';
export { mapIdentity, type Identity, type IdentityResponse } from './identity';
export { useImageUri } from './imageApi';
export { createListCache, getListCachePrefix } from './listCache';
export { syncListCache, useFetchedAt } from './listCacheSync';
export { mapOptionalTime } from './optionalTime';
export { getWebUrl, parseOrganizationUrl } from './organizationUrls';
export {
  createPagingOptions,
  fetchAllOffsetPages,
  fetchAllPages,
  fetchPage,
  getPageItems,
  type Page,
  type PageRequest,
} from './paging';
export { hasQueryFailed, type QueryState } from './queryState';
export { readQuery } from './readQuery';
export { ScopeContext, useScope, type Scope } from './scope';
export {
  applyChangeOnce,
  createRecordOnce,
  deleteRecordOnce,
  isResultOfAttempt,
  type RetriableWrite,
} from './writeAttempts';
