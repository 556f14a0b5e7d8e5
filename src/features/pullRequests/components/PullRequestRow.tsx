import autoCompleteIcon from '@iconify-icons/material-symbols/bolt-outline-rounded';
import conflictIcon from '@iconify-icons/material-symbols/warning-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { Badge, IconTile, ListRow, Text } from '../../../shared/ui';
import { getDetailParams } from '../model/detailParams';
import { getStatusTime, getVoteName, sortReviewers, type PullRequest } from '../model/pullRequest';
import { getDisplayState, STATE_APPEARANCE } from './appearance';
import { ReviewerAvatar } from './ReviewerAvatar';

const MAX_AVATARS = 3;
const AVATAR_SIZE_DP = 24;

function StateBadges({ pullRequest }: { pullRequest: PullRequest }) {
  const { t } = useTranslation('pullRequests');
  const state = getDisplayState(pullRequest);
  const isActive = pullRequest.status === 'active';
  const hasConflicts = isActive && pullRequest.mergeStatus === 'conflicts';
  const hasAutoComplete = isActive && pullRequest.autoCompleteSetBy !== undefined;

  return (
    <>
      {state !== 'active' && (
        <Badge label={t(`state.${state}`)} tone={STATE_APPEARANCE[state].tone} />
      )}
      {hasConflicts && <Badge label={t('list.conflicts')} tone="error" icon={conflictIcon} />}
      {hasAutoComplete && (
        <Badge label={t('list.autoComplete')} tone="primary" icon={autoCompleteIcon} />
      )}
    </>
  );
}

export function PullRequestRow({ pullRequest }: { pullRequest: PullRequest }) {
  const { t } = useTranslation('pullRequests');
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { id, title, repositoryName, createdBy } = pullRequest;
  const state = getDisplayState(pullRequest);
  const reviewers = sortReviewers(pullRequest.reviewers).slice(0, MAX_AVATARS);
  const hiddenReviewerCount = pullRequest.reviewers.length - reviewers.length;
  const location = `!${id} · ${repositoryName}`;
  const byline = `${createdBy.displayName} · ${formatRelativeTime(getStatusTime(pullRequest))}`;
  const votes = reviewers.map(
    ({ identity, vote }) => `${identity.displayName}: ${t(`vote.results.${getVoteName(vote)}`)}`,
  );

  return (
    <ListRow
      aria-label={title}
      accessibilityHint={[t(`state.${state}`), location, byline, ...votes].join(', ')}
      title={title}
      leading={<IconTile {...STATE_APPEARANCE[state]} />}
      onPress={() => navigation.navigate('PullRequestDetail', getDetailParams(pullRequest))}
    >
      <View style={styles.location}>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {location}
        </Text>
        <StateBadges pullRequest={pullRequest} />
      </View>
      <View style={styles.people}>
        <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.byline}>
          {byline}
        </Text>
        {reviewers.map(reviewer => (
          <ReviewerAvatar key={reviewer.identity.id} reviewer={reviewer} size={AVATAR_SIZE_DP} />
        ))}
        {hiddenReviewerCount > 0 && (
          <Text variant="caption" color="mutedText">
            +{hiddenReviewerCount}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The minimum heights keep a row's height the same with or without badges and reviewers.
  location: {
    minHeight: AVATAR_SIZE_DP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -2,
  },
  people: {
    minHeight: AVATAR_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -2,
  },
  byline: { flex: 1 },
});
