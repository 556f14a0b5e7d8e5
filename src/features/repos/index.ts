export {
  mapCommit,
  mapFileChanges,
  type ChangeResponse,
  type CommitResponse,
} from './api/commitMappers';
export { useListRepositoriesQuery } from './api/repositoriesApi';
export { BRANCH_LIST_TAG } from './api/tags';
export { BranchSheet } from './components/BranchSheet';
export { CommitRow } from './components/CommitRow';
export { DiffExcerpt } from './components/diff/DiffExcerpt';
export { DiffScreen } from './components/diff/DiffScreen';
export { FileChangeRow } from './components/FileChangeRow';
export {
  getShortCommitId,
  splitCommitMessage,
  type Commit,
  type CommitDetailParams,
} from './model/commit';
export type { DiffPosition } from './model/diff/diffRow';
export type { FileChange } from './model/fileChange';
export { getFileName } from './model/paths';
export { getBranchName, getBranchRefName } from './model/repository';
export { repoScreens } from './routes';
export { ReposTab } from './screens/ReposTab';
