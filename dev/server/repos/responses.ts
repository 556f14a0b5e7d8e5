import { toProjectRef } from '../core/organizations';
import { toIdentityRef } from '../core/people';
import { listChanges, type Change } from './changes';
import { hashObject, listParentDirectories, type Commit, type Repository } from './git';

const MAX_LISTED_MESSAGE_LENGTH = 100;

export function toRepositoryRef({ id, name, project, ...repository }: Repository) {
  const organizationUrl = `https://dev.azure.com/${project.organization.name}`;
  return {
    id,
    name,
    url: `${organizationUrl}/${project.id}/_apis/git/repositories/${id}`,
    webUrl: encodeURI(`${organizationUrl}/${project.name}/_git/${name}`),
    project: toProjectRef(project),
    defaultBranch: repository.defaultBranch && `refs/heads/${repository.defaultBranch}`,
    size: [...repository.blobs.values()].reduce((sum, content) => sum + content.length, 0),
    isDisabled: repository.isDisabled,
  };
}

function toUserDate({ author, date }: Commit, { project }: Repository, hasImageUrl: boolean) {
  const { imageUrl } = toIdentityRef(author, project.organization.name);
  return {
    name: author.displayName,
    email: author.uniqueName,
    date,
    ...(hasImageUrl && { imageUrl }),
  };
}

/** A commit as lists return it: with a truncated message and no parents. */
export function toCommitRef(commit: Commit, repository: Repository, { hasImageUrl = false } = {}) {
  const author = toUserDate(commit, repository, hasImageUrl);
  return {
    commitId: commit.id,
    author,
    committer: author,
    comment: commit.message.slice(0, MAX_LISTED_MESSAGE_LENGTH),
    commentTruncated: commit.message.length > MAX_LISTED_MESSAGE_LENGTH || undefined,
  };
}

export function toCommitResponse(commit: Commit, repository: Repository) {
  return {
    ...toCommitRef(commit, repository, { hasImageUrl: true }),
    comment: commit.message,
    commentTruncated: undefined,
    parents: commit.parents.map(parent => parent.id),
  };
}

function getChangeType({ originalPath, oldFile, newFile }: Change): string {
  if (!oldFile || !newFile) {
    return newFile ? 'add' : 'delete';
  }
  if (originalPath) {
    return oldFile.objectId === newFile.objectId ? 'rename' : 'edit, rename';
  }
  return 'edit';
}

/** The fields that the changes of a commit and of a pull request iteration have in common. */
export function toChangeEntry(change: Change) {
  const { path, oldFile, newFile } = change;
  return {
    changeType: getChangeType(change),
    item: { path, objectId: newFile?.objectId, originalObjectId: oldFile?.objectId },
  };
}

export function toDirectoryItem(path: string, commit: Commit) {
  return { path, objectId: hashObject(commit.id + path), gitObjectType: 'tree', isFolder: true };
}

/** A rename also lists its old path as a deletion. */
function toFileEntries(change: Change) {
  const { changeType, item: itemFields } = toChangeEntry(change);
  const item = { ...itemFields, gitObjectType: 'blob' };
  if (!change.originalPath) {
    return [{ changeType, item }];
  }
  const sourceItem = { ...item, path: change.originalPath, objectId: undefined };
  return [
    { changeType, item, sourceServerItem: change.originalPath },
    { changeType: 'delete, sourceRename', item: sourceItem },
  ];
}

/** The changes against the first parent. The service also lists every changed directory. */
export function toCommitChangeEntries(commit: Commit) {
  const changes = listChanges(commit.parents[0], commit);
  const directories = new Set(changes.flatMap(change => listParentDirectories(change.path)));
  return [
    ...[...directories].map(path => ({ changeType: 'edit', item: toDirectoryItem(path, commit) })),
    ...changes.flatMap(toFileEntries),
  ].sort((left, right) => (left.item.path < right.item.path ? -1 : 1));
}
