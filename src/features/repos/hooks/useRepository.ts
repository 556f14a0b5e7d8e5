import { useListRepositoriesQuery } from '../api/repositoriesApi';
import type { Repository, RepositoryReference } from '../model/repository';

/** Returns the repository from the project's list, once that has loaded. */
export function useRepository({
  project,
  repository,
}: RepositoryReference): Repository | undefined {
  const { currentData } = useListRepositoriesQuery(project, { refetchOnMountOrArgChange: false });
  const key = repository.toLowerCase();
  return currentData?.find(({ id, name }) => id === key || name.toLowerCase() === key);
}
