import { RequestError, type HttpClient } from '../../../shared/api';
import type { LinkedRecord } from '../../../shared/navigation/parseLink';
import type { Routes } from '../../../shared/navigation/routes';
import { fetchPullRequestById, getDetailParams } from '../../pullRequests';
import { fetchWorkItems } from '../../workItems';

type Route = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

async function fetchWorkItemProject(client: HttpClient, workItemId: number): Promise<string> {
  const [workItem] = await fetchWorkItems(client, { ids: [workItemId] });
  if (!workItem) {
    throw new RequestError({ kind: 'notFound' });
  }
  return workItem.project;
}

/** Returns the screen of `record`. It asks the service only when the link names no project. */
export async function resolveRoute(client: HttpClient, record: LinkedRecord): Promise<Route> {
  switch (record.kind) {
    case 'workItem': {
      const { workItemId } = record;
      const project = record.project ?? (await fetchWorkItemProject(client, workItemId));
      return { name: 'WorkItemDetail', params: { project, workItemId } };
    }
    case 'pullRequest': {
      const { project, repository, pullRequestId } = record;
      const params =
        project && repository
          ? { project, repository, pullRequestId }
          : getDetailParams(await fetchPullRequestById(client, pullRequestId));
      return { name: 'PullRequestDetail', params };
    }
    case 'run':
      return { name: 'RunDetail', params: { project: record.project, runId: record.runId } };
    case 'commit': {
      const { project, repository, commitId } = record;
      return { name: 'CommitDetail', params: { project, repository, commitId } };
    }
  }
}
