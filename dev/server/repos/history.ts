import type { Commit } from './git';

function collectAncestors(head: Commit | undefined): Set<Commit> {
  const ancestors = new Set(head ? [head] : []);
  // Iterating a Set also visits the values added during the iteration.
  for (const commit of ancestors) {
    commit.parents.forEach(parent => ancestors.add(parent));
  }
  return ancestors;
}

/** Returns the commits reachable from `head` but not from `excludedHead`, newest first. */
export function listCommits(head: Commit, excludedHead?: Commit): Commit[] {
  const excludedCommits = collectAncestors(excludedHead);
  return [...collectAncestors(head)]
    .filter(commit => !excludedCommits.has(commit))
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
}

export function findMergeBase(left: Commit, right: Commit): Commit {
  const rightAncestors = collectAncestors(right);
  const commonCommits = listCommits(left).filter(commit => rightAncestors.has(commit));
  const commonParents = new Set(commonCommits.flatMap(commit => commit.parents));
  const mergeBase = commonCommits.find(commit => !commonParents.has(commit));
  if (!mergeBase) {
    throw new Error(`Commits ${left.id} and ${right.id} have no common ancestor.`);
  }
  return mergeBase;
}
