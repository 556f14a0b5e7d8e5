import { getHeaderPage, toList } from '../core/paging';
import { createRouter } from '../core/routing';
import { listChanges } from '../repos/changes';
import { listCommits } from '../repos/history';
import { toCommitRef } from '../repos/responses';
import { getComparedCommits, getIteration } from './iterations';
import { toIterationChange, toIterationResponse } from './responses';
import { getPullRequest, PULL_REQUEST_API } from './store';

const DEFAULT_CHANGE_PAGE_SIZE = 100;
const MAX_CHANGE_PAGE_SIZE = 2000;

export const changeRoutes = createRouter();

changeRoutes.get(`${PULL_REQUEST_API}/iterations`, context =>
  context.json(toList(getPullRequest(context).iterations.map(toIterationResponse))),
);

changeRoutes.get(`${PULL_REQUEST_API}/iterations/:iterationId/changes`, context => {
  const { $top = DEFAULT_CHANGE_PAGE_SIZE, $skip = 0, $compareTo = 0 } = context.req.query();
  const { left, right } = getComparedCommits(
    getPullRequest(context),
    Number(context.req.param('iterationId')),
    Number($compareTo),
  );
  const changes = listChanges(left, right).map(toIterationChange);
  const endIndex = Number($skip) + Math.min(Number($top), MAX_CHANGE_PAGE_SIZE);
  return context.json({
    changeEntries: changes.slice(Number($skip), endIndex),
    nextSkip: endIndex < changes.length ? endIndex : undefined,
  });
});

changeRoutes.get(`${PULL_REQUEST_API}/commits`, context => {
  const pullRequest = getPullRequest(context);
  const { source, target } = getIteration(pullRequest);
  const commits = getHeaderPage(context, listCommits(source, target));
  return context.json(toList(commits.map(commit => toCommitRef(commit, pullRequest.repository))));
});
