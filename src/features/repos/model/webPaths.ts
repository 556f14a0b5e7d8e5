import { apiPath, type ApiPath } from '../../../shared/api';
import type { CommitLocator } from './commit';
import type { PathLocator, RepositoryLocator } from './repository';

export function getItemWebPath(locator: RepositoryLocator & Partial<PathLocator>): ApiPath {
  const { project, repository, branch, path } = locator;
  return branch && path
    ? apiPath`/${project}/_git/${repository}?path=${path}&version=GB${branch}`
    : apiPath`/${project}/_git/${repository}`;
}

export function getCommitWebPath({ project, repository, commitId }: CommitLocator): ApiPath {
  return apiPath`/${project}/_git/${repository}/commit/${commitId}`;
}
