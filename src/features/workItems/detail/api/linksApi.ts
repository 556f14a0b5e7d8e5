import {
  apiPath,
  applyChangeOnce,
  createQueryFn,
  invalidateOnSuccess,
  type HttpClient,
  type OperationContext,
} from '../../../../shared/api';
import { splitCommitMessage } from '../../../repos';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { fetchWorkItem, fetchWorkItems, type WorkItemReference } from '../../api/workItemRequests';
import { createSaveFn, workItemsApi } from '../../api/workItemsApi';
import { createLinkOperation, patchWorkItem } from '../../api/workItemWrites';
import { LINK_RELATIONS, type LinkType } from '../../model/linkTypes';
import type { WorkItem, WorkItemDetail } from '../../model/workItem';
import { getLinks, type ArtifactLink } from '../model/links';

interface NewLink extends WorkItemReference {
  linkType: LinkType;
  targetId: number;
}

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

function hasLink({ relations, project }: WorkItemDetail, { linkType, targetId }: NewLink): boolean {
  return getLinks(relations, project).some(
    link => link.kind === 'workItem' && link.workItemId === targetId && link.linkType === linkType,
  );
}

function addLink(
  client: HttpClient,
  newLink: NewLink,
  { scope }: OperationContext,
): Promise<WorkItemDetail> {
  const { linkType, targetId, ...reference } = newLink;
  const operations = [createLinkOperation(scope.organization, LINK_RELATIONS[linkType], targetId)];
  return applyChangeOnce({
    applyChange: () => patchWorkItem(client, { ...reference, operations }),
    async fetchAppliedResult() {
      const workItem = await fetchWorkItem(client, reference);
      return hasLink(workItem, newLink) ? workItem : undefined;
    },
  });
}

export const { useListLinkedWorkItemsQuery, useGetArtifactTitleQuery, useAddWorkItemLinkMutation } =
  workItemsApi.injectEndpoints({
    endpoints: build => ({
      listLinkedWorkItems: build.query<WorkItem[], { ids: number[] }>({
        queryFn: createQueryFn(fetchWorkItems),
        providesTags: [WORK_ITEM_LIST_TAG],
      }),
      getArtifactTitle: build.query<string | null, ArtifactLink>({
        queryFn: createQueryFn(fetchArtifactTitle),
      }),
      addWorkItemLink: build.mutation<WorkItemDetail, NewLink>({
        queryFn: createSaveFn(addLink),
        // A link also changes the item at the other end.
        invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG, 'WorkItem' as const]),
      }),
    }),
  });
