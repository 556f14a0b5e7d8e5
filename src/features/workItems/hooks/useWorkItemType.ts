import { PROCESS_QUERY_OPTIONS, useListWorkItemTypesQuery } from '../api/processApi';
import type { WorkItemType } from '../model/process';

/** Returns undefined until the project's types have loaded. Never block content on it. */
export function useWorkItemType(project: string, typeName: string): WorkItemType | undefined {
  const { currentData: types } = useListWorkItemTypesQuery(project, PROCESS_QUERY_OPTIONS);
  return types?.find(({ name }) => name === typeName);
}
