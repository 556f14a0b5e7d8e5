import { hasQueryFailed, type QueryState } from '../../../shared/api';
import { InlineQueryError, Skeleton, SkeletonBlock } from '../../../shared/ui';

interface QueryPlaceholderProps {
  query: QueryState;
  /** The height of the content, so that nothing shifts when it arrives. */
  height: number;
}

/** Stands in for a part of a screen that loads after the rest, and shows its error. */
export function QueryPlaceholder({ query, height }: QueryPlaceholderProps) {
  if (hasQueryFailed(query)) {
    return <InlineQueryError query={query} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}
