import groupIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import { View } from 'react-native';
import { defineStyles, radii } from '../../../shared/theme';
import { Avatar, Icon } from '../../../shared/ui';
import { getVoteName, VOTES, type Reviewer } from '../model/pullRequest';
import { VOTE_ICONS } from './appearance';

const VOTE_MARK_RATIO = 0.52;

interface ReviewerAvatarProps {
  reviewer: Reviewer;
  size: number;
}

export function ReviewerAvatar({ reviewer, size }: ReviewerAvatarProps) {
  const styles = useStyles();
  const { identity, vote, isGroup } = reviewer;

  return (
    <View>
      {isGroup ? (
        <View style={[styles.group, { width: size, height: size }]}>
          <Icon source={groupIcon} size={Math.round(size * 0.6)} />
        </View>
      ) : (
        <Avatar identity={identity} size={size} />
      )}
      {vote !== VOTES.none && (
        <View style={styles.voteMark}>
          <Icon {...VOTE_ICONS[getVoteName(vote)]} size={Math.round(size * VOTE_MARK_RATIO)} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  group: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  voteMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
