import { formatDirectory, formatPath, getFileName, isImagePath } from './paths';

export type ChangeType = 'add' | 'edit' | 'delete' | 'rename';

export interface FileChange {
  path: string;
  changeType: ChangeType;
  /** The path before a rename. */
  originalPath?: string;
  /** The blob before the change. An added file has none. */
  oldObjectId?: string;
  /** The blob after the change. A deleted file has none. */
  newObjectId?: string;
  /** A submodule's object ids are commits of another repository, not blobs. */
  isSubmodule: boolean;
}

/** Returns a title and a location. A rename shows as `old → new` in the part that changed. */
export function formatChange({ path, originalPath = path }: FileChange) {
  const name = getFileName(path);
  const directory = formatDirectory(path);
  if (formatDirectory(originalPath) !== directory) {
    return { title: name, location: `${formatPath(originalPath)} → ${formatPath(path)}` };
  }
  const title = originalPath === path ? name : `${getFileName(originalPath)} → ${name}`;
  return { title, location: directory };
}

/** False when the change is known, before any download, to have no lines to compare. */
export function hasLineDiff(change: FileChange): boolean {
  return !change.isSubmodule && !isImagePath(change.path);
}
