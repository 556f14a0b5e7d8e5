import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/hooks';
import { Button } from '../../../shared/ui';
import type { Account } from '../model/account';
import { SignOutSheet } from './SignOutSheet';

export function SignOutButton({ account }: { account: Account }) {
  const { t } = useTranslation('accounts');
  const sheet = useDisclosure();

  return (
    <>
      <Button label={t('signOut.label')} variant="text" onPress={sheet.open} />
      {sheet.isOpen && <SignOutSheet account={account} onClose={sheet.close} />}
    </>
  );
}
