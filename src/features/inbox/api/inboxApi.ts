import { baseApi, createQueryFn, syncListCache } from '../../../shared/api';
import { APPROVAL_LIST_TAG, RUN_LIST_TAG } from '../../pipelines';
import { PULL_REQUEST_LIST_TAG } from '../../pullRequests';
import { WORK_ITEM_LIST_TAG } from '../../workItems';
import type { SectionContent, SectionName } from '../model/inboxEntry';
import { fetchApprovalSection, fetchFailedRunSection } from './pipelineSections';
import { fetchOwnPullRequestSection, fetchReviewSection } from './pullRequestSections';
import { fetchAssignedSection, fetchMentionSection } from './workItemSections';

interface SectionArgument {
  name: SectionName;
  /** The projects to search, for a section that has no organization-wide route. */
  projects: string[];
}

const SECTION_SOURCES = {
  approvals: { fetchContent: fetchApprovalSection, tag: APPROVAL_LIST_TAG },
  reviews: { fetchContent: fetchReviewSection, tag: PULL_REQUEST_LIST_TAG },
  ownPullRequests: { fetchContent: fetchOwnPullRequestSection, tag: PULL_REQUEST_LIST_TAG },
  failedRuns: { fetchContent: fetchFailedRunSection, tag: RUN_LIST_TAG },
  mentions: { fetchContent: fetchMentionSection, tag: WORK_ITEM_LIST_TAG },
  assigned: { fetchContent: fetchAssignedSection, tag: WORK_ITEM_LIST_TAG },
} as const;

export const inboxApi = baseApi
  .enhanceEndpoints({ addTagTypes: Object.values(SECTION_SOURCES).map(({ tag }) => tag) })
  .injectEndpoints({
    endpoints: build => ({
      getInboxSection: build.query<SectionContent, SectionArgument>({
        queryFn: createQueryFn((client, { name, projects }, context) =>
          SECTION_SOURCES[name].fetchContent(client, context, projects),
        ),
        providesTags: (_result, _error, { name }) => [SECTION_SOURCES[name].tag],
        onQueryStarted: syncListCache,
      }),
    }),
  });

export const { useGetInboxSectionQuery } = inboxApi;
