import { getOffsetPage, toList } from '../core/paging';
import { createRouter, ORGANIZATION_API, PROJECT_API, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { getRepository, REPOSITORY_API } from '../repos/store';
import { changeRoutes } from './changeRoutes';
import { createPullRequest, type CreationBody } from './creation';
import { policyRoutes } from './policyRoutes';
import type { PullRequest } from './pullRequest';
import { toPullRequestListItem, toPullRequestResponse, toReviewerResponse } from './responses';
import { castVote, ensureReviewer, getIdentity } from './reviewers';
import { getPullRequest, listPullRequests, PULL_REQUEST_API } from './store';
import { threadRoutes } from './threadRoutes';
import { applyUpdate, requireStatus, type UpdateBody } from './updates';

function matchesCriteria(context: RouteContext, { status, author, reviewers }: PullRequest) {
  const expectedStatus = context.req.query('searchCriteria.status') ?? 'active';
  const creatorId = context.req.query('searchCriteria.creatorId');
  const reviewerId = context.req.query('searchCriteria.reviewerId');
  return (
    [status, 'all'].includes(expectedStatus) &&
    (!creatorId || author.id === creatorId) &&
    // As on the service, a person's id does not match a team that they belong to.
    (!reviewerId || reviewers.some(({ identity }) => identity.id === reviewerId))
  );
}

export const pullRequestRoutes = createRouter();

for (const prefix of [`${ORGANIZATION_API}/git`, `${PROJECT_API}/git`, REPOSITORY_API]) {
  pullRequestRoutes.get(`${prefix}/pullrequests`, context => {
    const pullRequests = listPullRequests(context)
      .filter(pullRequest => matchesCriteria(context, pullRequest))
      .sort((left, right) => right.id - left.id);
    return context.json(toList(getOffsetPage(context, pullRequests).map(toPullRequestListItem)));
  });

  pullRequestRoutes.get(`${prefix}/pullrequests/:pullRequestId`, context =>
    context.json(toPullRequestResponse(getPullRequest(context))),
  );
}

pullRequestRoutes.post(`${REPOSITORY_API}/pullrequests`, async context => {
  const body = await context.req.json<CreationBody>();
  const pullRequest = createPullRequest(getRepository(context), body, context.var.user);
  return context.json(toPullRequestResponse(pullRequest), 201);
});

pullRequestRoutes.patch(PULL_REQUEST_API, async context => {
  const pullRequest = getPullRequest(context);
  applyUpdate(pullRequest, await context.req.json<UpdateBody>(), context.var.user);
  return context.json(toPullRequestResponse(pullRequest));
});

pullRequestRoutes.get(`${PULL_REQUEST_API}/reviewers`, context =>
  context.json(toList(toPullRequestResponse(getPullRequest(context)).reviewers)),
);

pullRequestRoutes.put(`${PULL_REQUEST_API}/reviewers/:reviewerId`, async context => {
  const pullRequest = getPullRequest(context);
  const { user } = context.var;
  const { organization } = pullRequest.repository.project;
  const identity = getIdentity(organization, context.req.param('reviewerId'));
  const body = await context.req.json<{ vote?: number; isRequired?: boolean }>();
  const { vote = 0, isRequired = false } = body;
  requireStatus(pullRequest, 'active');
  if (vote !== 0 && pullRequest.isDraft) {
    const message = 'Draft pull requests cannot be voted on.';
    throw new ServiceError(400, 'GitPullRequestDraftCannotVoteException', message);
  }

  const reviewer = ensureReviewer(pullRequest, identity);
  // As on the service, omitting `isRequired` makes a required reviewer optional.
  reviewer.isRequired = isRequired;
  if (identity === user && vote !== reviewer.vote) {
    castVote(pullRequest, user, vote);
  }
  return context.json(toReviewerResponse(reviewer, pullRequest));
});

pullRequestRoutes.get(`${PULL_REQUEST_API}/workitems`, context => {
  const { workItemIds, repository } = getPullRequest(context);
  const baseUrl = `https://dev.azure.com/${repository.project.organization.name}/_apis/wit/workItems`;
  return context.json(toList(workItemIds.map(id => ({ id: String(id), url: `${baseUrl}/${id}` }))));
});

[changeRoutes, threadRoutes, policyRoutes].forEach(router => pullRequestRoutes.route('/', router));
