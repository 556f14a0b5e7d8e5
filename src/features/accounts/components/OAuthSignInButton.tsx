import accountIcon from '@iconify-icons/material-symbols/account-circle-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError, type ApiError } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import { ErrorNotice, MutationButton, Notice, useAnnouncement } from '../../../shared/ui';
import type { Account } from '../model/account';
import { useSessionManager } from '../session/SessionProvider';

interface OAuthSignInButtonProps {
  /** The stored account to sign in again. Omit it to add an account. */
  rejectedAccount?: Account;
}

function SignInNotice({ reason }: { reason: 'notConfigured' | 'failed' }) {
  const { t } = useTranslation('accounts');
  const message = t(`oauth.${reason}.message`);
  useAnnouncement(message);

  return (
    <Notice
      tone={reason === 'failed' ? 'error' : 'warning'}
      message={message}
      description={t(`oauth.${reason}.description`)}
    />
  );
}

/** Starts account sign-in in the system browser, and shows its failure above the button. */
export function OAuthSignInButton({ rejectedAccount }: OAuthSignInButtonProps) {
  const { t } = useTranslation('accounts');
  const { isConfigured } = useServices().oauthClient;
  const { signInWithOAuth } = useSessionManager();
  const [failure, setFailure] = useState<'notConfigured' | 'failed' | ApiError>();

  async function handlePress() {
    if (!isConfigured) {
      setFailure('notConfigured');
      return;
    }
    setFailure(undefined);
    await signInWithOAuth(rejectedAccount);
  }

  function handleError(error: unknown) {
    const apiError = toApiError(error);
    setFailure(apiError.kind === 'unexpected' ? 'failed' : apiError);
  }

  return (
    <>
      {typeof failure === 'string' && <SignInNotice reason={failure} />}
      {typeof failure === 'object' && <ErrorNotice error={failure} />}
      <MutationButton
        label={rejectedAccount ? t('signInAgain') : t('useAccount')}
        icon={accountIcon}
        variant={isConfigured ? 'primary' : 'secondary'}
        onPress={handlePress}
        onError={handleError}
      />
    </>
  );
}
