import type { ProjectTabProps } from '../../../shared/navigation/routes';
import { ListSkeleton } from '../../../shared/ui';

export function BoardsTab({ project }: ProjectTabProps) {
  return <ListSkeleton key={project} />;
}
