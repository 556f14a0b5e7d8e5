import { getBranchName } from '../../repos';
import type { PullRequest } from './pullRequest';

export function getBranchNames({ sourceRefName, targetRefName }: PullRequest) {
  return { source: getBranchName(sourceRefName), target: getBranchName(targetRefName) };
}
