import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser, type Identity } from '../../../shared/api';
import { useFormatters } from '../../../shared/hooks';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { Avatar, Text } from '../../../shared/ui';
import { CommentMenu, type CommentActions } from './CommentMenu';

interface CommentViewProps {
  author: Identity;
  createdDate: string;
  isEdited?: boolean;
  /** Offered only when `author` is the signed-in user. */
  actions?: CommentActions;
  /** The body: `Markdown` or `RichText`. */
  children: ReactNode;
}

/** One comment with its own padding, for a row of a `RowGroup` or a list. */
export function CommentView(props: CommentViewProps) {
  const { author, createdDate, isEdited, actions, children } = props;
  const { t } = useTranslation('comments');
  const time = useFormatters().formatRelativeTime(createdDate);
  const isOwnComment = useCurrentUser()?.id === author.id;

  return (
    <View>
      <View style={styles.header}>
        <Avatar identity={author} size={24} />
        <View style={styles.byline}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="mutedText">
            {isEdited ? t('edited', { time }) : time}
          </Text>
        </View>
        {isOwnComment && actions && (
          // The key resets the open sheet when a list recycles the row for another comment.
          <CommentMenu key={actions.draftKey} createdDate={createdDate} {...actions} />
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  byline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  name: { flexShrink: 1 },
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
