import { getBranchRefName } from '../../repos';

export function getPullRequestId(sourceBranch: string): number | undefined {
  const match = /^refs\/pull\/(\d+)\//.exec(sourceBranch);
  return match ? Number(match[1]) : undefined;
}

/** Returns `main` for `refs/heads/main`, `v2` for `refs/tags/v2` and `!41` for a pull request. */
export function formatSourceBranch(sourceBranch: string): string {
  const pullRequestId = getPullRequestId(sourceBranch);
  return pullRequestId ? `!${pullRequestId}` : sourceBranch.replace(/^refs\/(heads|tags)\//, '');
}

/** Returns the full ref for a typed branch name or `!41`. A full ref or a TFVC path is kept. */
export function parseSourceBranch(text: string): string {
  const name = text.trim();
  if (/^!\d+$/.test(name)) {
    return `refs/pull/${name.slice(1)}/merge`;
  }
  return /^(refs|\$)\//.test(name) ? name : getBranchRefName(name);
}
