import branchIcon from '@iconify-icons/material-symbols/fork-right-rounded';
import pullRequestIcon from '@iconify-icons/material-symbols/graph-1-outline-rounded';
import durationIcon from '@iconify-icons/material-symbols/timer-outline-rounded';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Icon, Text, type IconSource } from '../../../shared/ui';
import type { Run } from '../model/run';
import { formatSourceBranch, getPullRequestId } from '../model/sourceBranch';
import { Duration } from './Duration';

interface IconCaptionProps {
  icon: IconSource;
  children: ReactNode;
}

export function IconCaption({ icon, children }: IconCaptionProps) {
  return (
    <View style={styles.caption}>
      <Icon source={icon} size={14} />
      <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

export function BranchCaption({ sourceBranch }: { sourceBranch: string }) {
  const icon = getPullRequestId(sourceBranch) ? pullRequestIcon : branchIcon;
  return <IconCaption icon={icon}>{formatSourceBranch(sourceBranch)}</IconCaption>;
}

export function DurationCaption({ run: { startTime, finishTime } }: { run: Run }) {
  return startTime ? (
    <IconCaption icon={durationIcon}>
      <Duration startTime={startTime} finishTime={finishTime} />
    </IconCaption>
  ) : null;
}

/** One line of captions. */
export function CaptionRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.ms },
  caption: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
});
