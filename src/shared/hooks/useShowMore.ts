import { useState } from 'react';

/** Limits a list that is not virtualized to its first items. `showMore` adds `pageSize` items. */
export function useShowMore<Item>(
  items: readonly Item[],
  pageSize: number,
  initialCount = pageSize,
) {
  const [visibleCount, setVisibleCount] = useState(initialCount);

  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(items.length - visibleCount, 0),
    showMore: () => setVisibleCount(visibleCount + pageSize),
  };
}
