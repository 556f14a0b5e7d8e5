import organizationIcon from '@iconify-icons/material-symbols/domain-rounded';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../shared/device';
import { EmptyState, ErrorNotice, ListSkeleton, RowGroup } from '../../../shared/ui';
import { useOrganizationRefresh } from '../hooks/useOrganizationRefresh';
import type { Account } from '../model/account';
import { OAuthSignInButton } from './OAuthSignInButton';
import { OrganizationRow } from './OrganizationRow';

interface OrganizationListProps {
  account: Account;
  onSelect: (organizationName: string) => void;
}

/** Shows the stored organizations at once, and updates them from the service. */
export function OrganizationList({ account, onSelect }: OrganizationListProps) {
  const { t } = useTranslation('accounts');
  const isOffline = useIsOffline();
  const { isLoading, error, refreshOrganizations } = useOrganizationRefresh(account);
  const isEmpty = account.organizations.length === 0;

  return (
    <>
      {error && (isEmpty || !isOffline) && (
        <ErrorNotice error={error} onRetry={refreshOrganizations} />
      )}
      {error?.kind === 'unauthorized' && <OAuthSignInButton rejectedAccount={account} />}
      {isEmpty && !error && (
        <RowGroup>
          {isLoading ? (
            <ListSkeleton rowCount={2} />
          ) : (
            <EmptyState
              icon={organizationIcon}
              message={t('picker.empty')}
              description={t('picker.emptyDescription')}
            />
          )}
        </RowGroup>
      )}
      {!isEmpty && (
        <RowGroup>
          {account.organizations.map(organization => (
            <OrganizationRow
              key={organization.name}
              organization={organization}
              isSelected={organization.name === account.activeOrg}
              onPress={() => onSelect(organization.name)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
