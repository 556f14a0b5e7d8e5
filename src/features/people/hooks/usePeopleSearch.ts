import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCurrentUser, type QueryState } from '../../../shared/api';
import { useDebouncedValue } from '../../../shared/hooks';
import { useSearchPeopleQuery } from '../api/identitiesApi';
import { useListProjectMembersQuery } from '../api/membersApi';
import { deduplicatePeople } from '../model/people';

const MIN_SEARCH_LENGTH = 2;
const MEMBERS_STALE_AFTER_SECONDS = 300;

/**
 * Returns the candidates for `searchText`, unfiltered: the signed-in user, the project's members,
 * then the organization's search results. A token that may not search gets the members alone.
 */
export function usePeopleSearch(project: string, searchText: string) {
  const currentUser = useCurrentUser();
  const trimmedText = searchText.trim().replace(/\s+/g, ' ');
  const debouncedText = useDebouncedValue(trimmedText);
  const isDebouncing = trimmedText !== debouncedText;
  const membersQuery = useListProjectMembersQuery(project, {
    refetchOnMountOrArgChange: MEMBERS_STALE_AFTER_SECONDS,
  });
  const searchQuery = useSearchPeopleQuery(
    debouncedText.length >= MIN_SEARCH_LENGTH ? debouncedText : skipToken,
  );

  const people = deduplicatePeople([
    ...(currentUser ? [currentUser] : []),
    ...(membersQuery.currentData ?? []),
    // `data` keeps the previous results listed while the next search runs.
    ...(searchQuery.data ?? []),
  ]);
  const query: QueryState = {
    error: membersQuery.error,
    refetch: membersQuery.refetch,
    isFetching: membersQuery.isFetching || searchQuery.isFetching || isDebouncing,
  };
  const searchResults = isDebouncing ? [] : (searchQuery.currentData ?? []);
  return { people, searchResults, query };
}
