import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '../../../shared/ui';
import type { Account } from '../model/account';
import { useSessionManager } from '../session/SessionProvider';

interface SignOutSheetProps {
  account: Account;
  onClose: () => void;
}

export function SignOutSheet({ account, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('accounts');
  const { signOut } = useSessionManager();

  // Runs after the sheet has closed, because sign-out unmounts the screen that presents it.
  function handleConfirmed(confirmedAccount: Account) {
    signOut(confirmedAccount).catch(() =>
      showToast({ tone: 'error', message: t('signOut.failed') }),
    );
  }

  return (
    <ConfirmSheet
      title={t('signOut.title', { name: account.displayName })}
      message={t(`signOut.message.${account.kind}`, {
        email: account.email,
        organization: account.activeOrg,
      })}
      confirmLabel={t('signOut.label')}
      isDestructive
      isLocal
      onConfirm={() => account}
      onConfirmed={handleConfirmed}
      onClose={onClose}
    />
  );
}
