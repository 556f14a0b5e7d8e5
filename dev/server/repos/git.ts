import { createHash } from 'node:crypto';
import type { Project } from '../core/organizations';
import type { Person } from '../core/people';
import { ServiceError } from '../core/serviceError';

export interface GitFile {
  objectId: string;
  content: Buffer;
  /** The path at which the file was added. It stands in for Git's rename detection. */
  initialPath: string;
}

/** Every file of a commit, by its absolute path, such as `/src/index.ts`. */
type Tree = ReadonlyMap<string, GitFile>;

export interface Commit {
  id: string;
  parents: Commit[];
  message: string;
  author: Person;
  /** ISO 8601. */
  date: string;
  tree: Tree;
}

export interface Repository {
  id: string;
  name: string;
  project: Project;
  /** A name without `refs/heads/`, like the keys of `branches`. An empty repository has none. */
  defaultBranch?: string;
  isDisabled: boolean;
  branches: Map<string, Commit>;
  commits: Map<string, Commit>;
  blobs: Map<string, Buffer>;
}

interface CommitOptions {
  branch: string;
  /** Where a new `branch` starts: a branch name or a commit. Defaults to the default branch. */
  from?: string | Commit;
  author: Person;
  message: string;
  /** Defaults to now. */
  date?: string;
  /** New paths by old path. Applied before `files`. */
  renames?: Record<string, string>;
  /** New content by path. Null deletes the file. */
  files?: Record<string, string | Buffer | null>;
}

export function hashObject(content: string | Buffer): string {
  return createHash('sha1').update(content).digest('hex');
}

export function createFile(initialPath: string, content: string | Buffer): GitFile {
  return { initialPath, objectId: hashObject(content), content: Buffer.from(content) };
}

export function getFile(tree: Tree, path: string): GitFile {
  const file = tree.get(path);
  if (!file) {
    throw createItemNotFoundError(path);
  }
  return file;
}

export function createItemNotFoundError(path: string): ServiceError {
  const message = `TF401174: The item '${path}' could not be found in the repository.`;
  return new ServiceError(404, 'GitItemNotFoundException', message);
}

export function readFileText(commit: Commit, path: string): string {
  return getFile(commit.tree, path).content.toString();
}

export function getBranchHead(repository: Repository, branch: string): Commit {
  const head = repository.branches.get(branch);
  if (!head) {
    const message = `TF401175: The version descriptor <Branch: ${branch}> could not be resolved to a version in the repository ${repository.name}.`;
    throw new ServiceError(404, 'GitUnresolvableToCommitException', message);
  }
  return head;
}

/** Stores a commit with its blobs, and moves `branch` to it. */
export function saveCommit(repository: Repository, branch: string, fields: Omit<Commit, 'id'>) {
  // The date is left out of the hash, so that fixture commits keep their ids across restarts.
  const parentIds = fields.parents.map(parent => parent.id);
  const id = hashObject([repository.id, branch, ...parentIds, fields.message].join('\n'));
  const commit: Commit = { ...fields, id };

  commit.tree.forEach(file => repository.blobs.set(file.objectId, file.content));
  repository.commits.set(id, commit);
  repository.branches.set(branch, commit);
  repository.defaultBranch ??= branch;
  return commit;
}

/** Returns the commit that the next commit on `branch` follows. A root commit has none. */
export function findParent(repository: Repository, branch: string, from?: string | Commit) {
  const start = repository.branches.get(branch) ?? from ?? repository.defaultBranch;
  return typeof start === 'string' ? getBranchHead(repository, start) : start;
}

/** Commits to `branch`, creating it if necessary. */
export function addCommit(repository: Repository, options: CommitOptions): Commit {
  const { branch, author, message, date = new Date().toISOString() } = options;
  const parent = findParent(repository, branch, options.from);
  const tree = new Map(parent?.tree);

  for (const [oldPath, newPath] of Object.entries(options.renames ?? {})) {
    tree.set(newPath, getFile(tree, oldPath));
    tree.delete(oldPath);
  }
  for (const [path, content] of Object.entries(options.files ?? {})) {
    if (content === null) {
      tree.delete(path);
    } else {
      tree.set(path, createFile(tree.get(path)?.initialPath ?? path, content));
    }
  }
  const parents = parent ? [parent] : [];
  return saveCommit(repository, branch, { parents, author, message, date, tree });
}

/** The branch's commits stay readable by id, as on the service. */
export function deleteBranch(repository: Repository, branch: string): void {
  repository.branches.delete(branch);
}

/** Returns the directories that contain `path`, outermost first, without the root. */
export function listParentDirectories(path: string): string[] {
  const segments = path.split('/');
  return segments.slice(2).map((_segment, index) => segments.slice(0, index + 2).join('/'));
}
