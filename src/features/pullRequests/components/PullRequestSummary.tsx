import arrowIcon from '@iconify-icons/material-symbols/arrow-forward-rounded';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../../shared/hooks';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Avatar, Badge, Icon, Text } from '../../../shared/ui';
import { getBranchNames } from '../model/branchNames';
import type { PullRequest } from '../model/pullRequest';
import { getDisplayState, STATE_APPEARANCE } from './appearance';

interface PullRequestSummaryProps {
  pullRequest: PullRequest;
  style?: StyleProp<ViewStyle>;
}

function BranchPill({ branchName }: { branchName: string }) {
  const styles = useStyles();

  return (
    <View style={styles.branch}>
      <Text variant="code" numberOfLines={1} ellipsizeMode="middle">
        {branchName}
      </Text>
    </View>
  );
}

export function PullRequestSummary({ pullRequest, style }: PullRequestSummaryProps) {
  const { t } = useTranslation('pullRequests');
  const { formatRelativeTime } = useFormatters();
  const styles = useStyles();
  const { title, createdBy, createdDate } = pullRequest;
  const state = getDisplayState(pullRequest);
  const { source, target } = getBranchNames(pullRequest);

  return (
    <View style={[styles.summary, style]}>
      <View style={styles.byline}>
        <Badge label={t(`state.${state}`)} {...STATE_APPEARANCE[state]} />
        <Avatar identity={createdBy} size={20} />
        <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.author}>
          {createdBy.displayName} · {formatRelativeTime(createdDate)}
        </Text>
      </View>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      <View
        accessible
        aria-label={t('detail.branches', { source, target })}
        style={styles.branches}
      >
        <BranchPill branchName={source} />
        <Icon source={arrowIcon} size={16} />
        <BranchPill branchName={target} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  summary: { gap: spacing.sm },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
  branches: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  branch: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
