import { applyPatch, createPatch } from 'diff';
import type { Person } from '../core/people';
import { listChanges, type Change } from './changes';
import {
  createFile,
  getBranchHead,
  saveCommit,
  type Commit,
  type GitFile,
  type Repository,
} from './git';
import { findMergeBase } from './history';

interface MergeOptions {
  source: Commit;
  targetBranch: string;
  author: Person;
  message: string;
  /** Defaults to now. */
  date?: string;
  /** Leaves `source` out of the new commit's parents. */
  isSquash?: boolean;
}

/** Returns undefined when the merged tree has no such file. */
function mergeFile({ path, oldFile, newFile }: Change, targetFile: GitFile | undefined) {
  if ([oldFile?.objectId, newFile?.objectId].includes(targetFile?.objectId)) {
    return newFile;
  }
  if (!oldFile || !newFile || !targetFile) {
    return 'conflict';
  }
  const oldText = oldFile.content.toString();
  // As in Git, only changes to the same or adjacent lines conflict.
  const patch = createPatch(path, oldText, newFile.content.toString(), '', '', { context: 1 });
  const mergedText = applyPatch(targetFile.content.toString(), patch);
  return mergedText === false ? 'conflict' : createFile(newFile.initialPath, mergedText);
}

function mergeTrees(source: Commit, target: Commit) {
  const tree = new Map(target.tree);
  const conflictPaths: string[] = [];

  for (const change of listChanges(findMergeBase(source, target), source)) {
    const oldPath = change.originalPath ?? change.path;
    const mergedFile = mergeFile(change, target.tree.get(oldPath));
    tree.delete(oldPath);
    if (mergedFile === 'conflict') {
      conflictPaths.push(change.path);
    } else if (mergedFile) {
      tree.set(change.path, mergedFile);
    }
  }
  return { tree, conflictPaths };
}

/** Returns the paths whose changes in `source` do not apply to `target`. */
export function findConflicts(source: Commit, target: Commit): string[] {
  return mergeTrees(source, target).conflictPaths;
}

export function mergeBranch(repository: Repository, options: MergeOptions): Commit {
  const { source, targetBranch, author, message, date = new Date().toISOString() } = options;
  const target = getBranchHead(repository, targetBranch);
  const { tree, conflictPaths } = mergeTrees(source, target);
  if (conflictPaths.length > 0) {
    throw new Error(`${source.id} conflicts with ${targetBranch} in ${conflictPaths.join(', ')}.`);
  }
  const parents = options.isSquash ? [target] : [target, source];
  return saveCommit(repository, targetBranch, { parents, author, message, date, tree });
}
