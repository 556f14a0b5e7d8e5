import activeIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import signOutIcon from '@iconify-icons/material-symbols/logout-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceDispatch } from '../../../shared/device';
import { useDisclosure } from '../../../shared/hooks';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Badge, Icon, IconButton, ListRow } from '../../../shared/ui';
import { activateAccount, useActiveAccount } from '../accountsSlice';
import { needsSignIn, type Account } from '../model/account';
import { AccountAvatar } from './AccountAvatar';
import { SignOutSheet } from './SignOutSheet';

/** A stored account. The row switches to it, and the button beside it signs it out. */
export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const signOutSheet = useDisclosure();
  const isActive = useActiveAccount()?.id === account.id;
  const kindLabel = t(`kind.${account.kind}`);
  const name = [account.displayName, account.activeOrg].filter(Boolean).join(', ');

  return (
    <View style={styles.container}>
      <ListRow
        role="radio"
        aria-label={name}
        aria-checked={isActive}
        accessibilityHint={kindLabel}
        title={account.displayName}
        caption={account.email}
        style={styles.row}
        leading={
          <>
            <AccountAvatar account={account} size={44} />
            {isActive && (
              <View style={styles.activeMark}>
                <Icon source={activeIcon} color="primary" />
              </View>
            )}
          </>
        }
        onPress={() => dispatch(activateAccount({ accountId: account.id }))}
      >
        <View style={styles.badges}>
          {account.activeOrg ? (
            <Badge label={account.activeOrg} tone={isActive ? 'primary' : 'neutral'} />
          ) : null}
          <Badge label={kindLabel} />
          {needsSignIn(account) && <Badge label={t('signInAgain')} tone="warning" />}
        </View>
      </ListRow>
      <IconButton
        icon={signOutIcon}
        label={t('signOut.labelWithName', { name })}
        color="mutedText"
        onPress={signOutSheet.open}
      />
      {signOutSheet.isOpen && <SignOutSheet account={account} onClose={signOutSheet.close} />}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  row: { flex: 1, paddingRight: spacing.xxs },
  activeMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs, marginTop: 3 },
}));
