import inboxIcon from '@iconify-icons/material-symbols/inbox-outline-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { useInboxCount } from '../hooks/useInboxCount';

const MAX_DISPLAYED_COUNT = 99;

export function InboxButton() {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const count = useInboxCount();

  return (
    <Touchable
      aria-label={t('title')}
      aria-valuetext={String(count)}
      style={styles.button}
      onPress={() => navigation.navigate('Inbox')}
    >
      <Icon source={inboxIcon} size={24} color="text" />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onPrimary" allowFontScaling={false} style={styles.count}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 16,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  count: { fontSize: 10, lineHeight: 16, textAlign: 'center' },
}));
