import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { Avatar, Chip, Text } from '../../../shared/ui';
import { getShortCommitId, splitCommitMessage, type Commit } from '../model/commit';
import type { RepositoryReference } from '../model/repository';
import { CommitMessageText } from './CommitMessageText';

interface CommitSummaryProps {
  reference: RepositoryReference;
  commit: Commit;
}

export function CommitSummary({ reference, commit }: CommitSummaryProps) {
  const { t } = useTranslation('repos');
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const { author, date, parentIds = [] } = commit;
  const { subject, body } = splitCommitMessage(commit.comment);

  return (
    <View style={styles.summary}>
      <CommitMessageText variant="title" text={subject || t('commit.noMessage')} />
      {body ? <CommitMessageText variant="body" text={body} /> : null}
      <View style={styles.details}>
        <View style={styles.author}>
          <Avatar identity={author} />
          <View style={styles.authorLines}>
            <Text variant="label">{author.displayName}</Text>
            <Text variant="caption" color="mutedText">
              {formatDateTime(date)}
            </Text>
          </View>
        </View>
        <View style={styles.parents}>
          {parentIds.map(commitId => (
            <Chip
              key={commitId}
              label={t('commit.parent', { commitId: getShortCommitId(commitId) })}
              icon={commitIcon}
              onPress={() => navigation.push('CommitDetail', { ...reference, commitId })}
            />
          ))}
        </View>
      </View>
      {parentIds.length > 1 && (
        <Text variant="bodySmall" color="mutedText">
          {t('commit.mergeNote')}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  summary: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  author: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
  },
  authorLines: { flexShrink: 1 },
  parents: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
