import abandonedIcon from '@iconify-icons/material-symbols/block-outline';
import failedIcon from '@iconify-icons/material-symbols/cancel-rounded';
import suggestionsIcon from '@iconify-icons/material-symbols/check-circle-outline-rounded';
import passedIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import noVoteIcon from '@iconify-icons/material-symbols/circle-outline';
import draftIcon from '@iconify-icons/material-symbols/edit-note-rounded';
import activeIcon from '@iconify-icons/material-symbols/graph-1-outline-rounded';
import expiredIcon from '@iconify-icons/material-symbols/history-rounded';
import mergeIcon from '@iconify-icons/material-symbols/merge-rounded';
import waitingIcon from '@iconify-icons/material-symbols/schedule-rounded';
import runningIcon from '@iconify-icons/material-symbols/sync-rounded';
import type { ColorName, Tone } from '../../../shared/theme';
import type { IconSource } from '../../../shared/ui';
import type { PolicyStatus } from '../model/policy';
import type { PullRequest, PullRequestStatus, VoteName } from '../model/pullRequest';

type DisplayState = PullRequestStatus | 'draft';

interface IconAppearance {
  source: IconSource;
  color: ColorName;
}

export function getDisplayState({ status, isDraft }: PullRequest): DisplayState {
  return status === 'active' && isDraft ? 'draft' : status;
}

export const STATE_APPEARANCE: Record<DisplayState, { icon: IconSource; tone: Tone }> = {
  active: { icon: activeIcon, tone: 'primary' },
  draft: { icon: draftIcon, tone: 'neutral' },
  completed: { icon: mergeIcon, tone: 'merged' },
  abandoned: { icon: abandonedIcon, tone: 'neutral' },
};

export const VOTE_ICONS: Record<VoteName, IconAppearance> = {
  approved: { source: passedIcon, color: 'success' },
  approvedWithSuggestions: { source: suggestionsIcon, color: 'success' },
  waitingForAuthor: { source: waitingIcon, color: 'warning' },
  rejected: { source: failedIcon, color: 'error' },
  none: { source: noVoteIcon, color: 'mutedText' },
};

export const CHECK_ICONS: Record<PolicyStatus, IconAppearance> = {
  passed: { source: passedIcon, color: 'success' },
  failed: { source: failedIcon, color: 'error' },
  running: { source: runningIcon, color: 'primary' },
  waiting: { source: waitingIcon, color: 'warning' },
  expired: { source: expiredIcon, color: 'warning' },
};
