import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../../shared/hooks';
import { spacing } from '../../../shared/theme';
import { Button, Text } from '../../../shared/ui';
import type { Account } from '../model/account';
import { AccountAvatar } from './AccountAvatar';
import { SignOutSheet } from './SignOutSheet';

/** Heads a screen that is about one account. */
export function AccountSummary({ account }: { account: Account }) {
  const { t } = useTranslation('accounts');
  const signOutSheet = useDisclosure();

  return (
    <View style={styles.summary}>
      <AccountAvatar account={account} size={44} />
      <View style={styles.lines}>
        <Text variant="heading" numberOfLines={2}>
          {account.displayName}
        </Text>
        <Text variant="bodySmall" color="mutedText" numberOfLines={1}>
          {account.email}
        </Text>
      </View>
      <Button label={t('signOut.label')} variant="text" onPress={signOutSheet.open} />
      {signOutSheet.isOpen && <SignOutSheet account={account} onClose={signOutSheet.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxs,
  },
  lines: { flex: 1 },
});
