import addIcon from '@iconify-icons/material-symbols/add-rounded';
import { useTranslation } from 'react-i18next';
import { useDeviceDispatch } from '../../../shared/device';
import { useDisclosure } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, Notice, Screen, ScrollContent, Section, Sheet } from '../../../shared/ui';
import { activateAccount, useActiveAccount } from '../accountsSlice';
import { AccountSummary } from '../components/AccountSummary';
import { OrganizationList } from '../components/OrganizationList';
import { OrganizationNameForm } from '../components/OrganizationNameForm';
import { OrganizationSwitcher } from '../components/OrganizationSwitcher';
import { SwitcherSheet } from '../components/SwitcherSheet';

export function OrganizationPickerScreen({ navigation }: ScreenProps<'OrganizationPicker'>) {
  const { t } = useTranslation('accounts');
  const dispatch = useDeviceDispatch();
  const nameSheet = useDisclosure();
  const switcherSheet = useDisclosure();
  const account = useActiveAccount();

  if (!account) {
    return null;
  }
  const { id: accountId, kind, activeOrg } = account;

  function handleSelect(organizationName: string) {
    if (organizationName === activeOrg) {
      navigation.popToTop();
    } else {
      dispatch(activateAccount({ accountId, organizationName }));
    }
  }

  return (
    <Screen
      title={t('picker.title')}
      headerTitle={activeOrg ? undefined : <OrganizationSwitcher onPress={switcherSheet.open} />}
    >
      <ScrollContent>
        <AccountSummary account={account} />
        <Section title={t('picker.choose')}>
          <OrganizationList account={account} onSelect={handleSelect} />
        </Section>
        {kind === 'pat' && (
          <Notice message={t('picker.patLimit')} description={t('picker.patLimitDescription')} />
        )}
        <Button
          label={kind === 'pat' ? t('addAccount') : t('picker.enterName')}
          icon={addIcon}
          variant="secondary"
          onPress={kind === 'pat' ? () => navigation.navigate('AddAccount') : nameSheet.open}
        />
      </ScrollContent>
      {nameSheet.isOpen && (
        <Sheet title={t('picker.enterName')} onClose={nameSheet.close}>
          <OrganizationNameForm account={account} onSelect={handleSelect} />
        </Sheet>
      )}
      {switcherSheet.isOpen && <SwitcherSheet onClose={switcherSheet.close} />}
    </Screen>
  );
}
