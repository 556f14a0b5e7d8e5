import type { ScreenDefinitions } from '../../shared/navigation/routes';
import type { CommitReference } from './model/commit';
import type { PathReference, RepositoryReference } from './model/repository';
import { CommitDetailScreen } from './screens/CommitDetailScreen';
import { CommitDiffScreen } from './screens/CommitDiffScreen';
import { FileScreen } from './screens/FileScreen';
import { RepositoryScreen } from './screens/RepositoryScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    /** An empty repository has no `branch`. */
    Repository: RepositoryReference & { branch: string | undefined; path: string };
    RepositoryFile: PathReference & { objectId: string };
    CommitDiff: CommitReference & { fileIndex: number };
  }
}

export const repoScreens: ScreenDefinitions = {
  Repository: { component: RepositoryScreen },
  RepositoryFile: { component: FileScreen },
  CommitDetail: { component: CommitDetailScreen },
  CommitDiff: { component: CommitDiffScreen },
};
