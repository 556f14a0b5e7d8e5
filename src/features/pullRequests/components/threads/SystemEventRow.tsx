import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { Icon, Text } from '../../../../shared/ui';
import { getVoteName } from '../../model/pullRequest';
import type { SystemEvent, SystemThread } from '../../model/thread';
import { STATE_APPEARANCE, VOTE_ICONS } from '../appearance';

function describeEvent(event: SystemEvent, t: TFunction<'pullRequests'>) {
  if (event.type === 'other') {
    return { icon: { source: infoIcon }, text: event.text };
  }
  const name = event.actor.displayName;
  switch (event.type) {
    case 'vote': {
      const voteName = getVoteName(event.vote);
      return { icon: VOTE_ICONS[voteName], text: t(`events.vote.${voteName}`, { name }) };
    }
    case 'push': {
      const count = event.commitCount;
      const text =
        count > 0 ? t('events.push', { name, count }) : t('events.branchUpdate', { name });
      return { icon: { source: commitIcon }, text };
    }
    case 'status':
      return {
        icon: { source: STATE_APPEARANCE[event.status].icon },
        text: t(`events.status.${event.status}`, { name }),
      };
  }
}

export function SystemEventRow({ thread }: { thread: SystemThread }) {
  const { t } = useTranslation('pullRequests');
  const { formatRelativeTime } = useFormatters();
  const { icon, text } = describeEvent(thread.event, t);

  return (
    <View accessible style={styles.row}>
      <Icon {...icon} size={18} />
      <Text variant="bodySmall" color="mutedText" style={styles.text}>
        {text}
      </Text>
      <Text variant="caption" color="mutedText">
        {formatRelativeTime(thread.publishedDate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
