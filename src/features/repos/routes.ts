import type { ScreenDefinitions } from '../../shared/navigation/routes';
import type { CommitLocator } from './model/commit';
import type { PathLocator, RepositoryLocator } from './model/repository';
import { CommitDetailScreen } from './screens/CommitDetailScreen';
import { CommitDiffScreen } from './screens/CommitDiffScreen';
import { FileScreen } from './screens/FileScreen';
import { RepositoryScreen } from './screens/RepositoryScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    /** An empty repository has no `branch`. */
    Repository: RepositoryLocator & { branch: string | undefined; path: string };
    RepositoryFile: PathLocator & { objectId: string };
    CommitDiff: CommitLocator & { fileIndex: number };
  }
}

export const repoScreens: ScreenDefinitions = {
  Repository: { component: RepositoryScreen },
  RepositoryFile: { component: FileScreen },
  CommitDetail: { component: CommitDetailScreen },
  CommitDiff: { component: CommitDiffScreen },
};
