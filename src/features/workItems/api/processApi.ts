import { baseApi, createQueryFn, syncListCache } from '../../../shared/api';
import type { FieldDefinition, TypeField, WorkItemType } from '../model/process';
import {
  fetchFieldDefinitions,
  fetchPaths,
  fetchTypeFields,
  fetchTypes,
  type PathNode,
  type PathTreeReference,
  type TypeReference,
} from './processRequests';

const PROCESS_STALE_AFTER_SECONDS = 3600;

/** Hook options for the types and fields, which rarely change and are large responses. */
export const PROCESS_QUERY_OPTIONS = { refetchOnMountOrArgChange: PROCESS_STALE_AFTER_SECONDS };

export const processApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listWorkItemTypes: build.query<WorkItemType[], string>({
      queryFn: createQueryFn(fetchTypes),
      onQueryStarted: syncListCache,
    }),
    listFieldDefinitions: build.query<FieldDefinition[], string>({
      queryFn: createQueryFn(fetchFieldDefinitions),
      onQueryStarted: syncListCache,
    }),
    listTypeFields: build.query<TypeField[], TypeReference>({
      queryFn: createQueryFn(fetchTypeFields),
      onQueryStarted: syncListCache,
    }),
    listPaths: build.query<PathNode[], PathTreeReference>({
      queryFn: createQueryFn(fetchPaths),
      onQueryStarted: syncListCache,
    }),
  }),
});

export const {
  useListWorkItemTypesQuery,
  useListFieldDefinitionsQuery,
  useListTypeFieldsQuery,
  useListPathsQuery,
} = processApi;
