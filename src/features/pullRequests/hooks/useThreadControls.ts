import { useState } from 'react';
import type { PullRequestKey } from '../model/pullRequest';
import { isResolved, type CommentThread } from '../model/thread';

/** Holds the state of a list's thread cards, which the list recycles. */
export function useThreadControls(pullRequestKey: PullRequestKey) {
  const [expandedThreadIds, setExpandedThreadIds] = useState<number[]>([]);
  const [replyThread, setReplyThread] = useState<CommentThread>();

  return {
    pullRequestKey,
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
