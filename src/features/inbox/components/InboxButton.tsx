import inboxIcon from '@iconify-icons/material-symbols/inbox-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { Badge, Icon, Touchable } from '../../../shared/ui';
import { useInboxCount } from '../hooks/useInboxCount';

const MAX_DISPLAYED_COUNT = 99;

export function InboxButton() {
  const { t } = useTranslation('inbox');
  const navigation = useStackNavigation();
  const count = useInboxCount();
  const countLabel = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);

  return (
    <Touchable
      aria-label={t('title')}
      aria-valuetext={count > 0 ? countLabel : undefined}
      style={styles.button}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && <Badge label={countLabel} tone="primary" />}
      <Icon source={inboxIcon} size={24} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.ms,
  },
});
