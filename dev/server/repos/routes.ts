import { getHeaderPage, toList } from '../core/paging';
import { createRouter, getProject, PROJECT_API } from '../core/routing';
import { listCommits } from './history';
import { itemRoutes } from './itemRoutes';
import { toCommitChangeEntries, toCommitRef, toCommitResponse, toRepositoryRef } from './responses';
import { getCommit, getRepositories, getRepository, REPOSITORY_API, resolveVersion } from './store';

function slicePage<Item>(items: Item[], skip = '0', top = '100'): Item[] {
  return items.slice(Number(skip), Number(skip) + Number(top));
}

export const repoRoutes = createRouter().route('/', itemRoutes);

repoRoutes.get(`${PROJECT_API}/git/repositories`, context =>
  context.json(toList(getRepositories(getProject(context)).map(toRepositoryRef))),
);

repoRoutes.get(REPOSITORY_API, context => context.json(toRepositoryRef(getRepository(context))));

repoRoutes.get(`${REPOSITORY_API}/refs`, context => {
  const refs = [...getRepository(context).branches]
    .map(([branch, head]) => ({ name: `refs/heads/${branch}`, objectId: head.id }))
    .filter(({ name }) => name.startsWith(`refs/${context.req.query('filter') ?? ''}`))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
  return context.json(toList(getHeaderPage(context, refs)));
});

repoRoutes.get(`${REPOSITORY_API}/commits`, context => {
  const getCriterion = (name: string) => context.req.query(`searchCriteria.${name}`);
  const repository = getRepository(context);
  const commits = listCommits(resolveVersion(context, 'searchCriteria.itemVersion'));
  const page = slicePage(commits, getCriterion('$skip'), getCriterion('$top'));
  const hasImageUrl = getCriterion('includeUserImageUrl') === 'true';
  return context.json(toList(page.map(commit => toCommitRef(commit, repository, { hasImageUrl }))));
});

repoRoutes.get(`${REPOSITORY_API}/commits/:commitId`, context => {
  const repository = getRepository(context);
  const commit = getCommit(repository, context.req.param('commitId'));
  return context.json(toCommitResponse(commit, repository));
});

// Unlike the other routes, this one reads `top` and `skip` without a dollar sign.
repoRoutes.get(`${REPOSITORY_API}/commits/:commitId/changes`, context => {
  const commit = getCommit(getRepository(context), context.req.param('commitId'));
  const { skip, top } = context.req.query();
  return context.json({ changes: slicePage(toCommitChangeEntries(commit), skip, top) });
});
