import unassignedIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Identity } from '../../../shared/api';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Avatar, Icon, Text } from '../../../shared/ui';

const AVATAR_SIZE_DP = 20;

export function AssigneeLabel({ assignee }: { assignee: Identity | undefined }) {
  const { t } = useTranslation('sprints');
  const styles = useStyles();

  return (
    <View style={styles.label}>
      {assignee ? (
        <Avatar identity={assignee} size={AVATAR_SIZE_DP} />
      ) : (
        <View style={styles.placeholder}>
          <Icon source={unassignedIcon} size={14} />
        </View>
      )}
      <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.name}>
        {assignee?.displayName ?? t('unassigned')}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  placeholder: {
    width: AVATAR_SIZE_DP,
    height: AVATAR_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  name: { flexShrink: 1 },
}));
