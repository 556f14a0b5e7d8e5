import { useState } from 'react';
import type { PullRequestReference } from '../model/pullRequest';
import { isResolved, type CommentThread } from '../model/thread';

/** Holds the state of a list's thread cards, which the list recycles. */
export function useThreadControls(pullRequestReference: PullRequestReference) {
  const [expandedThreadIds, setExpandedThreadIds] = useState<number[]>([]);
  const [replyThread, setReplyThread] = useState<CommentThread>();

  return {
    pullRequestReference,
    replyThread,
    setReplyThread,
    isCollapsed: (thread: CommentThread) =>
      isResolved(thread) && !expandedThreadIds.includes(thread.id),
    toggleCollapsed: ({ id }: CommentThread) =>
      setExpandedThreadIds(ids =>
        ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
      ),
  };
}

export type ThreadControls = ReturnType<typeof useThreadControls>;
