import resolvedIcon from '@iconify-icons/material-symbols/check-rounded';
import expandIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import collapseIcon from '@iconify-icons/material-symbols/keyboard-arrow-up-rounded';
import replyIcon from '@iconify-icons/material-symbols/reply-rounded';
import reopenIcon from '@iconify-icons/material-symbols/undo-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/theme';
import { Badge, Button, Icon, ListRow, MutationButton, RowGroup } from '../../../../shared/ui';
import { useSetPullRequestThreadStatusMutation } from '../../api/threadsApi';
import type { ThreadControls } from '../../hooks/useThreadControls';
import { isResolved, type CommentThread } from '../../model/thread';
import { ThreadCommentRow } from './ThreadCommentRow';

interface ThreadProps {
  thread: CommentThread;
  controls: ThreadControls;
}

function ResolvedSummary({ thread, controls }: ThreadProps) {
  const { t } = useTranslation('pullRequests');
  const { status = 'fixed', comments } = thread;
  const isCollapsed = controls.isCollapsed(thread);

  return (
    <ListRow
      aria-expanded={!isCollapsed}
      title={t('threads.summary', {
        name: comments[0]?.author.displayName,
        count: comments.length,
      })}
      titleVariant="caption"
      titleColor="mutedText"
      leading={<Badge label={t(`threads.status.${status}`)} tone="success" icon={resolvedIcon} />}
      trailing={<Icon source={isCollapsed ? expandIcon : collapseIcon} />}
      style={styles.summary}
      onPress={() => controls.toggleCollapsed(thread)}
    />
  );
}

function ThreadActions({ thread, controls }: ThreadProps) {
  const { t } = useTranslation('pullRequests');
  const [setStatus] = useSetPullRequestThreadStatusMutation();
  const status = isResolved(thread) ? 'active' : 'fixed';

  return (
    <View style={styles.actions}>
      <Button
        label={t('threads.reply')}
        icon={replyIcon}
        variant="text"
        onPress={() => controls.setReplyThread(thread)}
      />
      {thread.status !== undefined && (
        <MutationButton
          label={isResolved(thread) ? t('threads.reopen') : t('threads.resolve')}
          icon={isResolved(thread) ? reopenIcon : resolvedIcon}
          variant="text"
          onPress={() =>
            setStatus({
              reference: controls.pullRequestReference,
              threadId: thread.id,
              status,
            }).unwrap()
          }
        />
      )}
    </View>
  );
}

export function ThreadCard({ thread, controls, header }: ThreadProps & { header?: ReactNode }) {
  const isCollapsed = controls.isCollapsed(thread);

  return (
    <RowGroup>
      {header}
      {isResolved(thread) && <ResolvedSummary thread={thread} controls={controls} />}
      {!isCollapsed &&
        thread.comments.map(comment => (
          <ThreadCommentRow
            key={comment.id}
            pullRequestReference={controls.pullRequestReference}
            threadId={thread.id}
            comment={comment}
          />
        ))}
      {/* The reference resets a pending button when the list recycles the card for another thread. */}
      {!isCollapsed && <ThreadActions key={thread.id} thread={thread} controls={controls} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_TARGET_DP,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
