export interface Repository {
  id: string;
  name: string;
  /** A name without `refs/heads/`. An empty repository has none. */
  defaultBranch?: string;
  byteCount?: number;
  isDisabled: boolean;
}

/** Each value is a name or a GUID. */
export interface RepositoryReference {
  project: string;
  repository: string;
}

export interface BranchReference extends RepositoryReference {
  branch: string;
}

export interface PathReference extends BranchReference {
  /** Absolute, such as `/src/index.ts`. */
  path: string;
}

export interface TreeEntry {
  path: string;
  objectId: string;
  kind: 'directory' | 'submodule' | 'file';
}

export function getBranchName(refName: string): string {
  return refName.replace(/^refs\/heads\//, '');
}

export function getBranchRefName(branch: string): string {
  return `refs/heads/${branch}`;
}
