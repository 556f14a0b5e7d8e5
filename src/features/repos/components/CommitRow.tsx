import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { Avatar, ListRow, Text } from '../../../shared/ui';
import {
  getShortCommitId,
  splitCommitMessage,
  type Commit,
  type CommitDetailParams,
} from '../model/commit';
import type { RepositoryReference } from '../model/repository';

interface CommitRowProps extends RepositoryReference {
  commit: Commit;
  /** Defaults to opening the commit. */
  onPress?: () => void;
}

export function CommitRow({ project, repository, commit, onPress }: CommitRowProps) {
  const { t } = useTranslation('repos');
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { commitId, author, date } = commit;
  const subject = splitCommitMessage(commit.comment).subject || t('commit.noMessage');
  const byline = `${author.displayName} · ${formatRelativeTime(date)}`;

  function openCommit() {
    const params: CommitDetailParams = { project, repository, commitId, placeholder: commit };
    navigation.navigate('CommitDetail', params);
  }

  return (
    <ListRow
      aria-label={subject}
      accessibilityHint={byline}
      title={subject}
      leading={<Avatar identity={author} />}
      onPress={onPress ?? openCommit}
    >
      <View style={styles.details}>
        <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.byline}>
          {byline}
        </Text>
        <Text variant="code" color="mutedText">
          {getShortCommitId(commitId)}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  byline: { flexGrow: 1, flexShrink: 1 },
});
