import type { Commit } from '../model/commit';
import type { ChangeType, FileChange } from '../model/fileChange';

export interface CommitResponse {
  commitId: string;
  comment?: string;
  commentTruncated?: boolean;
  author: { name?: string; email?: string; date: string; imageUrl?: string };
  committer?: { date: string };
  parents?: string[];
}

/** A change of a commit or of a pull request iteration. */
export interface ChangeResponse {
  /** A list of flags, such as `edit, rename`. */
  changeType: string;
  item: {
    /** Null for a file that a pull request deletes. */
    path?: string | null;
    gitObjectType?: string;
    isFolder?: boolean;
    objectId?: string;
    originalObjectId?: string;
  };
  originalPath?: string;
  sourceServerItem?: string;
}

export function mapCommit(response: CommitResponse): Commit {
  const { name, email = '', date, imageUrl } = response.author;
  return {
    commitId: response.commitId,
    comment: (response.comment ?? '') + (response.commentTruncated ? '…' : ''),
    author: { id: email, displayName: name ?? email, uniqueName: email, imageUrl },
    date,
    committedDate: response.committer?.date ?? date,
    parentIds: response.parents,
  };
}

function hasFlag({ changeType }: ChangeResponse, flag: string): boolean {
  return changeType.split(/,\s*/).includes(flag);
}

function getChangeType(response: ChangeResponse): ChangeType {
  return (['delete', 'rename', 'add'] as const).find(flag => hasFlag(response, flag)) ?? 'edit';
}

function mapFileChange(response: ChangeResponse): FileChange {
  const { item } = response;
  const changeType = getChangeType(response);
  const originalPath = response.sourceServerItem ?? response.originalPath;
  // A deletion or a pure rename can report its one blob under either name.
  const oldObjectId =
    item.originalObjectId ?? (hasFlag(response, 'edit') ? undefined : item.objectId);

  return {
    path: item.path ?? originalPath ?? '',
    changeType,
    originalPath: changeType === 'rename' ? originalPath : undefined,
    oldObjectId: changeType === 'add' ? undefined : oldObjectId?.toLowerCase(),
    newObjectId: changeType === 'delete' ? undefined : item.objectId?.toLowerCase(),
    isSubmodule: item.gitObjectType === 'commit',
  };
}

/** Leaves out directories, and the deletion that the service adds for the old path of a rename. */
export function mapFileChanges(responses: ChangeResponse[]): FileChange[] {
  return responses
    .filter(({ item }) => !item.isFolder && item.gitObjectType !== 'tree')
    .filter(response => !(hasFlag(response, 'delete') && hasFlag(response, 'sourceRename')))
    .map(mapFileChange);
}
