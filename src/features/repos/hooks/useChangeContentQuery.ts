import { hasLineDiff, type FileChange } from '../model/fileChange';
import type { RepositoryLocator } from '../model/repository';
import { useBlobQuery } from './useBlobQuery';

/** Loads the old and the new content of `change`, in that order. */
export function useChangeContentQuery(locator: RepositoryLocator, change: FileChange | undefined) {
  const isNeeded = change && hasLineDiff(change);
  return useBlobQuery(locator, isNeeded ? [change.oldObjectId, change.newObjectId] : undefined);
}
