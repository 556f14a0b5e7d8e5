import pullRequestIcon from '@iconify-icons/material-symbols/graph-1-outline-rounded';
import approvalIcon from '@iconify-icons/material-symbols/verified-user-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { spacing, type Tone } from '../../../shared/theme';
import { Badge, IconTile, ListRow, Text } from '../../../shared/ui';
import { formatSourceBranch, getRunDetailParams, StatusTile, type Approval } from '../../pipelines';
import { getDetailParams } from '../../pullRequests';
import { WorkItemTypeIcon } from '../../workItems';
import { getEntryTime, type InboxEntry } from '../model/inboxEntry';

const REASON_TONES: Record<InboxEntry['reason'], Tone> = {
  approval: 'warning',
  review: 'primary',
  requiredReview: 'primary',
  teamReview: 'primary',
  rejected: 'error',
  conflicts: 'error',
  waitingForAuthor: 'warning',
  approved: 'success',
  failed: 'error',
  mentioned: 'merged',
  assigned: 'neutral',
};

interface InboxEntryRowProps {
  entry: InboxEntry;
  onOpenApproval: (approval: Approval) => void;
}

interface EntrySummary {
  icon: ReactNode;
  title: string;
  details: (string | undefined)[];
}

function summarizeEntry({ kind, record, reason }: InboxEntry): EntrySummary {
  switch (kind) {
    case 'approval':
      return {
        icon: <IconTile icon={approvalIcon} tone={REASON_TONES[reason]} />,
        title: record.pipelineName,
        details: [record.project, record.versionName, record.stageName],
      };
    case 'pullRequest':
      return {
        icon: <IconTile icon={pullRequestIcon} tone={REASON_TONES[reason]} />,
        title: record.title,
        details: [record.projectName, `!${record.id}`, record.createdBy.displayName],
      };
    case 'run':
      return {
        icon: <StatusTile status="failed" />,
        title: record.pipelineName,
        details: [record.project, formatSourceBranch(record.sourceBranch)],
      };
    case 'workItem':
      return {
        icon: <WorkItemTypeIcon project={record.project} type={record.type} variant="tile" />,
        title: record.title,
        details: [record.project, `#${record.id}`, record.state],
      };
  }
}

export function InboxEntryRow({ entry, onOpenApproval }: InboxEntryRowProps) {
  const { t } = useTranslation('inbox');
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { icon, title, details } = summarizeEntry(entry);
  const teamName = entry.kind === 'pullRequest' ? entry.teamName : undefined;
  const reasonText = t(`reasons.${entry.reason}`, { teamName });
  const caption = details.filter(Boolean).join(' · ');

  function handlePress() {
    const { kind, record } = entry;
    switch (kind) {
      case 'approval':
        return onOpenApproval(record);
      case 'pullRequest':
        return navigation.navigate('PullRequestDetail', getDetailParams(record));
      case 'run':
        return navigation.navigate('RunDetail', getRunDetailParams(record));
      case 'workItem':
        return navigation.navigate('WorkItemDetail', {
          project: record.project,
          workItemId: record.id,
        });
    }
  }

  return (
    <ListRow
      aria-label={title}
      accessibilityHint={`${reasonText}, ${caption}`}
      title={title}
      caption={caption}
      leading={icon}
      onPress={handlePress}
    >
      <View style={styles.reason}>
        <Badge label={reasonText} tone={REASON_TONES[entry.reason]} />
        <Text variant="caption" color="mutedText">
          {formatRelativeTime(getEntryTime(entry))}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 2,
  },
});
