import type { Commit, GitFile } from './git';

/** An added file has no `oldFile`, and a deleted one has no `newFile`. */
export interface Change {
  path: string;
  /** Set for a rename. */
  originalPath?: string;
  oldFile?: GitFile;
  newFile?: GitFile;
}

/** Returns what changed from `base` to `target`, by path. A root commit has no `base`. */
export function listChanges(base: Commit | undefined, target: Commit): Change[] {
  const changes: Change[] = [];
  const deletionsByInitialPath = new Map<string, Change>();

  for (const [path, oldFile] of base?.tree ?? []) {
    if (!target.tree.has(path)) {
      deletionsByInitialPath.set(oldFile.initialPath, { path, oldFile });
    }
  }
  for (const [path, newFile] of target.tree) {
    const oldFile = base?.tree.get(path);
    const renameSource = deletionsByInitialPath.get(newFile.initialPath);
    if (!oldFile && renameSource) {
      deletionsByInitialPath.delete(newFile.initialPath);
      changes.push({ ...renameSource, path, originalPath: renameSource.path, newFile });
    } else if (oldFile?.objectId !== newFile.objectId) {
      changes.push({ path, oldFile, newFile });
    }
  }
  return [...changes, ...deletionsByInitialPath.values()].sort((left, right) =>
    left.path < right.path ? -1 : 1,
  );
}
