import { apiPath, createQueryFn, type HttpClient } from '../../../../shared/api';
import { splitCommitMessage } from '../../../repos';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { fetchWorkItems } from '../../api/workItemRequests';
import { workItemsApi } from '../../api/workItemsApi';
import type { WorkItem } from '../../model/workItem';
import type { ArtifactLink } from '../model/links';

/** Returns null for a kind of link whose target has no title. */
async function fetchArtifactTitle(client: HttpClient, link: ArtifactLink): Promise<string | null> {
  switch (link.kind) {
    case 'pullRequest': {
      const path = apiPath`/${link.project}/_apis/git/pullrequests/${link.pullRequestId}`;
      return (await client.get<{ title: string }>(path)).title;
    }
    case 'commit': {
      const path = apiPath`/${link.project}/_apis/git/repositories/${link.repository}/commits/${link.commitId}`;
      const { comment } = await client.get<{ comment: string }>(path);
      return splitCommitMessage(comment).subject;
    }
    case 'run': {
      const path = apiPath`/${link.project}/_apis/build/builds/${link.runId}`;
      const run = await client.get<{ buildNumber: string; definition: { name: string } }>(path);
      return `${run.definition.name} ${run.buildNumber}`;
    }
    default:
      return null;
  }
}

export const { useListLinkedWorkItemsQuery, useGetArtifactTitleQuery } =
  workItemsApi.injectEndpoints({
    endpoints: build => ({
      listLinkedWorkItems: build.query<WorkItem[], { ids: number[] }>({
        queryFn: createQueryFn(fetchWorkItems),
        providesTags: [WORK_ITEM_LIST_TAG],
      }),
      getArtifactTitle: build.query<string | null, ArtifactLink>({
        queryFn: createQueryFn(fetchArtifactTitle),
      }),
    }),
  });
