import { getPerson } from '../../dev/server/core/people';
import { addCommit, getBranchHead } from '../../dev/server/repos/git';
import { mergeBranch } from '../../dev/server/repos/merge';
import { getRepositoryByName } from '../../dev/server/repos/store';

function getWebRepository(server) {
  return getRepositoryByName(server.getProject('Storefront'), 'storefront-web');
}

/** Adds a commit to storefront-web. `files` maps paths to their new content. */
export function commitFiles(server, message, files = {}, branch = 'main') {
  return addCommit(getWebRepository(server), { branch, author: getPerson('maya'), message, files });
}

export function mergeIntoMain(server, branch, message) {
  const repository = getWebRepository(server);
  const source = getBranchHead(repository, branch);
  mergeBranch(repository, { source, targetBranch: 'main', author: getPerson('maya'), message });
}
