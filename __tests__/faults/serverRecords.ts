import { listRuns } from '../../dev/server/pipelines/store';
import { getPullRequests } from '../../dev/server/pullRequests/store';
import { listComments } from '../../dev/server/workItems/detail/comments';
import { listWorkItems } from '../../dev/server/workItems/store';

/** Counts the fake server's records of each kind that a repeated write could duplicate. */
export function countRecords(server) {
  const project = server.getProject('Storefront');
  const workItems = listWorkItems(project);
  const pullRequests = getPullRequests(project.organization);
  const threads = pullRequests.flatMap(pullRequest => pullRequest.threads);
  const relations = workItems.flatMap(item => item.relations);

  return {
    workItems: workItems.length,
    workItemComments: workItems.flatMap(listComments).length,
    attachments: relations.filter(({ rel }) => rel === 'AttachedFile').length,
    // Both ends of a link hold a relation.
    relatedLinks: relations.filter(({ rel }) => rel === 'System.LinkTypes.Related').length / 2,
    runs: listRuns(project).length,
    pullRequests: pullRequests.length,
    pullRequestComments: threads.flatMap(thread => thread.comments).length,
  };
}
