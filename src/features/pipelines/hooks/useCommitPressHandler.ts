import { useOpenLink } from '../../../shared/navigation/LinkContext';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { CommitDetailParams } from '../../repos';
import type { RunCommit } from '../api/runChangesApi';
import type { Run } from '../model/run';

/**
 * Returns a handler that opens `commit`, by default the run's source commit, or undefined if the
 * commit has no page.
 */
export function useCommitPressHandler(
  { project, repository, sourceVersion }: Run,
  commit?: RunCommit,
) {
  const navigation = useStackNavigation();
  const openLink = useOpenLink();
  const commitId = commit?.commitId ?? sourceVersion;
  const webUrl = commit?.webUrl;

  if (commitId && repository?.isAzureGit) {
    const params: CommitDetailParams = {
      project,
      repository: repository.id,
      commitId,
      placeholder: commit,
    };
    return () => navigation.push('CommitDetail', params);
  }
  return webUrl ? () => openLink(webUrl) : undefined;
}
