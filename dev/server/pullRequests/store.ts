import { defineStore, type Organization } from '../core/organizations';
import { getOrganization, getProject, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { getRepository, REPOSITORY_API } from '../repos/store';
import { loadDemoPullRequests } from './demoPullRequests';
import { runBackgroundJobs } from './lifecycle';
import type { PullRequest } from './pullRequest';

export const PULL_REQUEST_API = `${REPOSITORY_API}/pullrequests/:pullRequestId`;

export const getPullRequests = defineStore((organization: Organization): PullRequest[] =>
  organization.dataset === 'empty' ? [] : loadDemoPullRequests(organization),
);

/** Returns the pull requests of the route's organization, project or repository. */
export function listPullRequests(context: RouteContext): PullRequest[] {
  const project = context.req.param('project') && getProject(context);
  const repository = context.req.param('repository') && getRepository(context);
  const pullRequests = getPullRequests(getOrganization(context))
    .filter(pullRequest => !project || pullRequest.repository.project === project)
    .filter(pullRequest => !repository || pullRequest.repository === repository);
  pullRequests.forEach(runBackgroundJobs);
  return pullRequests;
}

export function getPullRequest(context: RouteContext): PullRequest {
  const pullRequestId = Number(context.req.param('pullRequestId'));
  const pullRequest = listPullRequests(context).find(({ id }) => id === pullRequestId);
  if (!pullRequest) {
    const message = 'TF401180: The requested pull request was not found.';
    throw new ServiceError(404, 'GitPullRequestNotFoundException', message);
  }
  return pullRequest;
}
