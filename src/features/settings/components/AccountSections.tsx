import addIcon from '@iconify-icons/material-symbols/add-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Icon, ListRow, RowGroup, Section } from '../../../shared/ui';
import { AccountRow, useAccounts, useActiveAccount } from '../../accounts';
import { SettingRow } from './SettingRow';

export function AccountsSection() {
  const { t } = useTranslation(['settings', 'accounts']);
  const navigation = useStackNavigation();
  const accounts = useAccounts();

  return (
    <Section title={t('accounts')}>
      <RowGroup>
        {accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
        <ListRow
          title={t('accounts:addAccount')}
          titleColor="primary"
          leading={
            <View style={styles.addIcon}>
              <Icon source={addIcon} size={24} color="primary" />
            </View>
          }
          onPress={() => navigation.navigate('AddAccount')}
        />
      </RowGroup>
    </Section>
  );
}

export function OrganizationSection() {
  const { t } = useTranslation('settings');
  const navigation = useStackNavigation();
  const account = useActiveAccount();

  return (
    <Section title={t('organization.title')}>
      <RowGroup>
        <SettingRow
          label={t('organization.label')}
          value={account?.activeOrg}
          onPress={() => navigation.navigate('OrganizationPicker')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  addIcon: { width: 44, alignItems: 'center' },
});
