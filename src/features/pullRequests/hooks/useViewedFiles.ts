import { usePreference } from '../../../shared/device';
import type { FileChange } from '../../repos';

const MAX_REMEMBERED_PULL_REQUESTS = 50;
const VERSION_LENGTH = 10;

interface ViewedFiles {
  pullRequestId: number;
  /** A mark holds only while the file's content is the version that was viewed. */
  versionByPath: Record<string, string | undefined>;
}

function getVersion({ newObjectId }: FileChange): string {
  return newObjectId?.slice(0, VERSION_LENGTH) ?? 'deleted';
}

/** The service has no public route for viewed marks, so they are kept on the device. */
export function useViewedFiles(pullRequestId: number) {
  const [storedEntries, setEntries] = usePreference<ViewedFiles[]>('pullRequests/viewedFiles');
  const entries = storedEntries ?? [];
  const entry = entries.find(candidate => candidate.pullRequestId === pullRequestId);

  function isViewed(change: FileChange): boolean {
    return entry?.versionByPath[change.path] === getVersion(change);
  }

  function toggleViewed(change: FileChange): void {
    const version = isViewed(change) ? undefined : getVersion(change);
    const versionByPath = { ...entry?.versionByPath, [change.path]: version };
    const otherEntries = entries.filter(candidate => candidate !== entry);
    setEntries(
      [{ pullRequestId, versionByPath }, ...otherEntries].slice(0, MAX_REMEMBERED_PULL_REQUESTS),
    );
  }

  return { isViewed, toggleViewed };
}
