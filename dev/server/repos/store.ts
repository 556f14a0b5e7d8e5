import { defineStore, type Project } from '../core/organizations';
import { findByIdOrName, getProject, PROJECT_API, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { loadDemoRepositories } from './demoRepositories';
import { getBranchHead, type Commit, type Repository } from './git';
import { addLargeHistory } from './largeHistory';

export const REPOSITORY_API = `${PROJECT_API}/git/repositories/:repository`;

export const getRepositories = defineStore((project: Project): Repository[] => {
  const { dataset } = project.organization;
  const repositories = dataset === 'empty' ? [] : loadDemoRepositories(project);
  const webRepository = findByIdOrName(repositories, 'storefront-web');
  if (dataset === 'large' && webRepository) {
    addLargeHistory(webRepository);
  }
  return repositories;
});

/** A disabled repository is listed, but every route below it answers 404. */
export function getRepositoryByName(project: Project, idOrName = ''): Repository {
  const repository = findByIdOrName(getRepositories(project), idOrName);
  if (!repository || repository.isDisabled) {
    const message = `TF401019: The Git repository with name or identifier ${idOrName} does not exist or you do not have permissions for the operation you are attempting.`;
    throw new ServiceError(404, 'GitRepositoryNotFoundException', message);
  }
  return repository;
}

export function getRepository(context: RouteContext): Repository {
  return getRepositoryByName(getProject(context), context.req.param('repository'));
}

export function getCommit(repository: Repository, commitId = ''): Commit {
  if (!/^[\da-f]{40}$/i.test(commitId)) {
    const message = `An object ID must be 40 characters long and only have hex digits. Passed in object ID: ${commitId}.`;
    throw new ServiceError(400, 'ArgumentException', message);
  }
  const commit = repository.commits.get(commitId.toLowerCase());
  if (!commit) {
    const message = `TF401029: Couldn't find Git commit with ID ${commitId}.`;
    throw new ServiceError(404, 'GitCommitDoesNotExistException', message);
  }
  return commit;
}

/** Resolves the query parameters `<descriptorName>.version` and `<descriptorName>.versionType`. */
export function resolveVersion(context: RouteContext, descriptorName: string): Commit {
  const repository = getRepository(context);
  if (!repository.defaultBranch) {
    const message = `VS403403: Cannot find any branches for the ${repository.name} repository.`;
    throw new ServiceError(404, 'GitItemNotFoundException', message);
  }
  const version = context.req.query(`${descriptorName}.version`) ?? repository.defaultBranch;
  return context.req.query(`${descriptorName}.versionType`) === 'commit'
    ? getCommit(repository, version)
    : getBranchHead(repository, version);
}
