import { hasLineDiff, type FileChange } from '../model/fileChange';
import type { RepositoryReference } from '../model/repository';
import { useBlobQuery } from './useBlobQuery';

/** Loads the old and the new content of `change`, in that order. */
export function useChangeContentQuery(
  reference: RepositoryReference,
  change: FileChange | undefined,
) {
  const isNeeded = change && hasLineDiff(change);
  return useBlobQuery(reference, isNeeded ? [change.oldObjectId, change.newObjectId] : undefined);
}
