import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import type { ApiState } from '../../../shared/api';
import { useSettings } from '../../settings';
import { inboxApi } from '../api/inboxApi';
import { useInbox } from './useInbox';

/** True once the first screen's requests have settled, or the inbox has started to load anyway. */
function selectCanLoadInbox({ api }: ApiState): boolean {
  const queries = Object.values(api.queries);
  const hasStarted = queries.some(
    query => query?.endpointName === inboxApi.endpoints.getInboxSection.name,
  );
  const isIdle =
    queries.length > 0 && queries.every(query => query?.status !== QueryStatus.pending);
  return hasStarted || isIdle;
}

/** Loads the inbox after the first screen, so that they do not compete for a slow connection. */
export function useInboxCount(): number {
  const [{ isInboxCountShown }] = useSettings();
  const canLoadInbox = useSelector(selectCanLoadInbox);
  const { sections } = useInbox(isInboxCountShown && canLoadInbox);
  return isInboxCountShown ? sections.flatMap(({ content }) => content?.entries ?? []).length : 0;
}
