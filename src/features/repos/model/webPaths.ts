import { apiPath, type ApiPath } from '../../../shared/api';
import type { CommitReference } from './commit';
import type { PathReference, RepositoryReference } from './repository';

export function getItemWebPath(reference: RepositoryReference & Partial<PathReference>): ApiPath {
  const { project, repository, branch, path } = reference;
  return branch && path
    ? apiPath`/${project}/_git/${repository}?path=${path}&version=GB${branch}`
    : apiPath`/${project}/_git/${repository}`;
}

export function getCommitWebPath({ project, repository, commitId }: CommitReference): ApiPath {
  return apiPath`/${project}/_git/${repository}/commit/${commitId}`;
}
