import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiDispatch, type QueryState } from '../../../shared/api';
import { usePolling } from '../../../shared/hooks';
import { showToast } from '../../../shared/ui';
import { RUN_LIST_TAG } from '../../pipelines';
import { BRANCH_LIST_TAG } from '../../repos';
import { WORK_ITEM_LIST_TAG, workItemsApi } from '../../workItems';
import { getTag, PULL_REQUEST_LIST_TAG, taggedApi } from '../api/tags';
import { getMergeOutcome } from '../model/completion';
import type { PullRequest } from '../model/pullRequest';

const MERGE_POLL_INTERVAL_MS = 1500;
const AUTO_COMPLETE_POLL_INTERVAL_MS = 10_000;

/** Follows the service's asynchronous merges: a completion, auto-complete or a conflict check. */
export function useMergeProgress(
  pullRequestId: number,
  pullRequest: PullRequest | undefined,
  detailQuery: QueryState,
) {
  const { t } = useTranslation('pullRequests');
  const dispatch = useApiDispatch();
  const [isCompletionRequested, setIsCompletionRequested] = useState(false);
  const outcome = isCompletionRequested && pullRequest ? getMergeOutcome(pullRequest) : undefined;
  const { status, mergeStatus, mergeFailureMessage, autoCompleteSetBy } = pullRequest ?? {};

  const isMergeQueued = outcome === 'pending' || mergeStatus === 'queued';
  usePolling(
    detailQuery,
    isMergeQueued ? MERGE_POLL_INTERVAL_MS : AUTO_COMPLETE_POLL_INTERVAL_MS,
    status === 'active' && (isMergeQueued || autoCompleteSetBy !== undefined),
  );

  useEffect(() => {
    if (outcome === 'merged') {
      showToast({ message: t('completion.merged') });
      setIsCompletionRequested(false);
    } else if (outcome === 'failed') {
      showToast({
        tone: 'error',
        message: t('completion.failed'),
        description: mergeFailureMessage,
      });
      setIsCompletionRequested(false);
    }
  }, [outcome, mergeFailureMessage, t]);

  // No write precedes the change to `completed`, so no mutation invalidates these. A merge can also
  // delete its branch, start runs and complete the linked work items.
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'active' && status === 'completed') {
      const threadsTag = getTag('PullRequestThreads', { pullRequestId });
      dispatch(
        taggedApi.util.invalidateTags([
          PULL_REQUEST_LIST_TAG,
          threadsTag,
          RUN_LIST_TAG,
          BRANCH_LIST_TAG,
        ]),
      );
      dispatch(workItemsApi.util.invalidateTags([WORK_ITEM_LIST_TAG, 'WorkItem']));
    }
    previousStatusRef.current = status;
  }, [status, pullRequestId, dispatch]);

  return {
    isMerging: outcome === 'pending',
    trackCompletion: () => setIsCompletionRequested(true),
  };
}
