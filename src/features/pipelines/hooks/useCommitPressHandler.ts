import { useOpenLink } from '../../../shared/navigation/LinkContext';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { RunCommit } from '../api/runChangesApi';
import type { Run } from '../model/run';

/** Returns a handler that opens a commit of the run, or undefined if the commit has no page. */
export function useCommitPressHandler(
  { project, repository }: Run,
  { commitId, webUrl }: Partial<RunCommit>,
) {
  const navigation = useStackNavigation();
  const openLink = useOpenLink();

  if (commitId && repository?.isAzureGit) {
    return () => navigation.push('CommitDetail', { project, repository: repository.id, commitId });
  }
  return webUrl ? () => openLink(webUrl) : undefined;
}
