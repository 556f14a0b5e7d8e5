import { useTranslation } from 'react-i18next';
import { useDeviceDispatch } from '../../../shared/device';
import { useDisclosure } from '../../../shared/hooks';
import { ErrorNotice, FormContent, Screen } from '../../../shared/ui';
import { setTokenRejected, useActiveAccount } from '../accountsSlice';
import { AccountSummary } from '../components/AccountSummary';
import { OAuthSignInButton } from '../components/OAuthSignInButton';
import { OrganizationSwitcher } from '../components/OrganizationSwitcher';
import { SettingsButton } from '../components/SettingsButton';
import { SwitcherSheet } from '../components/SwitcherSheet';
import { TokenForm } from '../components/TokenForm';

/** Replaces Projects while the active organization rejects the account's token. */
export function SignInAgainScreen() {
  const { t } = useTranslation('accounts');
  const dispatch = useDeviceDispatch();
  const switcherSheet = useDisclosure();
  const account = useActiveAccount();

  if (!account?.activeOrg) {
    return null;
  }
  const { id: accountId, kind, activeOrg: organizationName } = account;

  return (
    <Screen
      title={organizationName}
      headerTitle={<OrganizationSwitcher onPress={switcherSheet.open} />}
      headerRight={<SettingsButton />}
    >
      <FormContent>
        <AccountSummary account={account} />
        <ErrorNotice
          error={{ kind: 'unauthorized', message: t(`rejected.${kind}`) }}
          // A rejection can be temporary, as under a policy that allows only the office network.
          onRetry={() =>
            dispatch(setTokenRejected({ accountId, organizationName, isTokenRejected: false }))
          }
        />
        {kind === 'pat' ? (
          <TokenForm initialOrganization={organizationName} />
        ) : (
          <OAuthSignInButton rejectedAccount={account} />
        )}
      </FormContent>
      {switcherSheet.isOpen && <SwitcherSheet onClose={switcherSheet.close} />}
    </Screen>
  );
}
