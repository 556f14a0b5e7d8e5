import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import type { Account } from '../model/account';
import { AccountAvatar } from './AccountAvatar';

/** Heads a screen that is about one account. */
export function AccountSummary({ account }: { account: Account }) {
  return (
    <View style={styles.summary}>
      <AccountAvatar account={account} size={52} />
      <View style={styles.lines}>
        <Text variant="title" numberOfLines={2}>
          {account.displayName}
        </Text>
        <Text variant="bodySmall" color="mutedText" numberOfLines={1}>
          {account.email}
        </Text>
      </View>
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
