import type { QueryState } from '../../../shared/api';
import { ErrorNotice, Skeleton, SkeletonBlock } from '../../../shared/ui';

interface QueryPlaceholderProps {
  query: QueryState;
  /** The height of the content, so that nothing shifts when it arrives. */
  height: number;
}

/** Stands in for a part of a screen that loads after the rest, and shows its error. */
export function QueryPlaceholder({ query, height }: QueryPlaceholderProps) {
  if (query.error && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}
