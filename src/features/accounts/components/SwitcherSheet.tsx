import organizationIcon from '@iconify-icons/material-symbols/domain-rounded';
import addAccountIcon from '@iconify-icons/material-symbols/person-add-outline-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceDispatch } from '../../../shared/device';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, spacing } from '../../../shared/theme';
import {
  Button,
  MenuRow,
  RowGroup,
  Sheet,
  SheetBody,
  Text,
  useCloseSheet,
} from '../../../shared/ui';
import { activateAccount, useAccounts, useActiveAccount } from '../accountsSlice';
import type { Account } from '../model/account';
import { AccountAvatar } from './AccountAvatar';
import { OrganizationRow } from './OrganizationRow';

function AccountGroup({ account }: { account: Account }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const closeSheet = useCloseSheet();
  const isActive = useActiveAccount()?.id === account.id;

  function activateOrganization(organizationName?: string) {
    dispatch(activateAccount({ accountId: account.id, organizationName }));
  }

  return (
    <RowGroup>
      <View style={styles.header}>
        <AccountAvatar account={account} />
        <View style={styles.lines}>
          <Text role="heading" variant="label" numberOfLines={1}>
            {account.displayName}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {t(`kind.${account.kind}`)} · {account.email}
          </Text>
        </View>
      </View>
      {account.organizations.map(organization => (
        <OrganizationRow
          key={organization.name}
          organization={organization}
          accessibilityLabel={`${organization.name}, ${account.displayName}`}
          isSelected={isActive && organization.name === account.activeOrg}
          onPress={() => closeSheet(() => activateOrganization(organization.name))}
        />
      ))}
      {account.organizations.length === 0 && (
        <MenuRow
          action={{
            label: t('picker.choose'),
            icon: organizationIcon,
            onPress: activateOrganization,
          }}
        />
      )}
    </RowGroup>
  );
}

function AccountGroups() {
  const { t } = useTranslation('accounts');
  const navigation = useStackNavigation();
  const closeSheet = useCloseSheet();
  const accounts = useAccounts();

  return (
    <SheetBody>
      {accounts.map(account => (
        <AccountGroup key={account.id} account={account} />
      ))}
      <Button
        label={t('addAccount')}
        icon={addAccountIcon}
        variant="secondary"
        onPress={() => closeSheet(() => navigation.navigate('AddAccount'))}
      />
    </SheetBody>
  );
}

/** Lists every stored account with its organizations. */
export function SwitcherSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('accounts');

  return (
    <Sheet title={t('switcher.title')} onClose={onClose}>
      <AccountGroups />
    </Sheet>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.ms,
    backgroundColor: colors.background,
  },
  lines: { flex: 1 },
}));
