import { skipToken } from '@reduxjs/toolkit/query/react';
import { hasQueryFailed, type QueryState } from '../../../../shared/api';
import {
  PROCESS_QUERY_OPTIONS,
  useListFieldDefinitionsQuery,
  useListTypeFieldsQuery,
  useListWorkItemTypesQuery,
} from '../../api/processApi';
import { useGetWorkItemQuery } from '../../api/workItemsApi';
import { getDefaultType } from '../model/defaultType';

interface SourceReferences {
  project: string;
  workItemId?: number;
  parentId?: number;
  /** The type of a new item. Defaults to one that suits the parent. */
  typeName?: string;
}

/** Loads the item, its parent and its process in parallel. */
export function useEditorSources({ project, workItemId, parentId, typeName }: SourceReferences) {
  const itemQuery = useGetWorkItemQuery(workItemId ? { project, workItemId } : skipToken);
  const parentQuery = useGetWorkItemQuery(parentId ? { project, workItemId: parentId } : skipToken);
  const typesQuery = useListWorkItemTypesQuery(project, PROCESS_QUERY_OPTIONS);
  const definitionsQuery = useListFieldDefinitionsQuery(project, PROCESS_QUERY_OPTIONS);

  const workItem = itemQuery.currentData;
  const parent = parentQuery.currentData;
  const types = typesQuery.currentData ?? [];
  const type = workItemId
    ? types.find(({ name }) => name === workItem?.type)
    : (types.find(({ name }) => name === typeName) ?? getDefaultType(types, parent?.type));
  const typeFieldsQuery = useListTypeFieldsQuery(
    type ? { project, type: type.name } : skipToken,
    PROCESS_QUERY_OPTIONS,
  );

  const unloadedQueries = [
    itemQuery,
    parentQuery,
    typesQuery,
    definitionsQuery,
    typeFieldsQuery,
  ].filter(({ isUninitialized, currentData }) => !isUninitialized && !currentData);
  const failedQueries = unloadedQueries.filter(hasQueryFailed);
  const query: QueryState = {
    error: failedQueries[0]?.error,
    isFetching: unloadedQueries.some(({ isFetching }) => isFetching),
    refetch: () => failedQueries.map(({ refetch }) => refetch()),
  };

  return {
    workItem,
    parent,
    types: typesQuery.currentData,
    type,
    definitions: definitionsQuery.currentData ?? [],
    typeFields: typeFieldsQuery.currentData ?? [],
    isLoaded: type !== undefined && unloadedQueries.length === 0,
    /** The combined state of the requests that have yet to succeed. */
    query,
    reloadWorkItem: () => itemQuery.refetch().unwrap(),
  };
}
