import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { CommentSheet } from '../../../people';
import type { ThreadAnchor } from '../../api/threadRequests';
import { useCreatePullRequestThreadMutation } from '../../api/threadsApi';
import type { PullRequestReference } from '../../model/pullRequest';

const MAX_QUOTE_LENGTH = 300;

interface LineCommentSheetProps {
  pullRequestReference: PullRequestReference;
  anchor: ThreadAnchor;
  onClose: () => void;
}

export function LineCommentSheet({
  pullRequestReference: reference,
  anchor,
  onClose,
}: LineCommentSheetProps) {
  const { t } = useTranslation('pullRequests');
  const styles = useStyles();
  const [createThread] = useCreatePullRequestThreadMutation();
  const { side, line } = anchor.position;
  const quote = anchor.lineText.trim().slice(0, MAX_QUOTE_LENGTH);

  return (
    <CommentSheet
      title={t(`threads.commentOnLine.${side}`, { line })}
      project={reference.project}
      draftKey={`pullRequests/${reference.pullRequestId}/line/${side}/${line}${anchor.filePath}`}
      onSubmit={(content, attemptTimes) =>
        createThread({ reference, content, anchor, attemptTimes }).unwrap()
      }
      onClose={onClose}
    >
      {quote !== '' && (
        <View style={styles.quote}>
          <Text variant="code" color="codeForeground" numberOfLines={3}>
            {quote}
          </Text>
        </View>
      )}
    </CommentSheet>
  );
}

const useStyles = defineStyles(colors => ({
  quote: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.codeBackground,
  },
}));
