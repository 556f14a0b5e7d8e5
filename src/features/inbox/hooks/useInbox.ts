import { skipToken } from '@reduxjs/toolkit/query/react';
import type { QueryState } from '../../../shared/api';
import { MAX_RECENT_PROJECTS, useRecentProjects } from '../../../shared/hooks';
import { compareText } from '../../../shared/utils/compareText';
import { useListMyTeamsQuery } from '../../people';
import { useGetInboxSectionQuery } from '../api/inboxApi';
import type { SectionContent, SectionName } from '../model/inboxEntry';

export interface InboxSection {
  name: SectionName;
  query: QueryState;
  content: SectionContent | undefined;
}

/** Returns the recent projects, filled up with those of the user's teams. Undefined until known. */
function useSearchedProjects(isEnabled: boolean): string[] | undefined {
  const { recentProjects } = useRecentProjects();
  const { currentData: teams, error } = useListMyTeamsQuery(isEnabled ? undefined : skipToken);
  if (!teams && !error) {
    return undefined;
  }
  const teamProjects = teams?.map(({ projectName }) => projectName) ?? [];
  // Sorted, so that opening the same projects in another order reuses the cached result.
  return [...new Set([...recentProjects, ...teamProjects])]
    .slice(0, MAX_RECENT_PROJECTS)
    .sort(compareText);
}

function useSection(name: SectionName, projects: string[] | undefined): InboxSection {
  const query = useGetInboxSectionQuery(projects ? { name, projects } : skipToken);
  // `data` keeps the rows while a change of `projects` loads.
  return {
    name,
    content: query.data,
    query: { ...query, refetch: () => projects && query.refetch() },
  };
}

/** Loads the sections independently, and returns them most urgent first. */
export function useInbox(isEnabled = true) {
  const searchedProjects = useSearchedProjects(isEnabled);
  const organizationWide = isEnabled ? [] : undefined;
  const sections = [
    useSection('approvals', searchedProjects),
    useSection('reviews', organizationWide),
    useSection('ownPullRequests', organizationWide),
    useSection('failedRuns', searchedProjects),
    useSection('mentions', organizationWide),
    useSection('assigned', organizationWide),
  ];
  return { sections, searchedProjects };
}
