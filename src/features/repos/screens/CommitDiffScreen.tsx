import { useEffect } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DiffScreen } from '../components/diff/DiffScreen';
import { useCommitChanges } from '../hooks/useCommitChanges';

export function CommitDiffScreen({ route, navigation }: ScreenProps<'CommitDiff'>) {
  const { project, repository, fileIndex } = route.params;
  const { changesQuery, changes = [] } = useCommitChanges(route.params);
  const { hasNextPage, fetchNextPage } = changesQuery;
  const needsNextPage = hasNextPage && fileIndex === changes.length - 1;

  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  return (
    <DiffScreen
      project={project}
      repository={repository}
      changes={changes}
      index={fileIndex}
      onIndexChange={index => navigation.setParams({ fileIndex: index })}
    />
  );
}
