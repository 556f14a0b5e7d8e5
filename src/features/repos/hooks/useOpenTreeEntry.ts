import { useStackNavigation } from '../../../shared/navigation/routes';
import type { BranchReference, TreeEntry } from '../model/repository';

export function useOpenTreeEntry({ project, repository, branch }: BranchReference) {
  const navigation = useStackNavigation();

  return function openTreeEntry({ kind, path, objectId }: TreeEntry) {
    // Unlike `navigate`, `push` would open a second screen on a double tap.
    if (!navigation.isFocused()) {
      return;
    }
    if (kind === 'file') {
      navigation.push('RepositoryFile', { project, repository, branch, path, objectId });
    } else {
      navigation.push('Repository', { project, repository, branch, path });
    }
  };
}
