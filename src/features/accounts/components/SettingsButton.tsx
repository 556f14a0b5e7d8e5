import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { MIN_TOUCH_TARGET_DP } from '../../../shared/theme';
import { Touchable } from '../../../shared/ui';
import { useActiveAccount } from '../accountsSlice';
import { AccountAvatar } from './AccountAvatar';

/** The active account's avatar, as a header button that opens Settings. */
export function SettingsButton() {
  const { t } = useTranslation('settings');
  const navigation = useStackNavigation();
  const account = useActiveAccount();

  return (
    <Touchable
      aria-label={t('title')}
      style={styles.button}
      onPress={() => navigation.navigate('Settings')}
    >
      {account && <AccountAvatar account={account} size={30} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
