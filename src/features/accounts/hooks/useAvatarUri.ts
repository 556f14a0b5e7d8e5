import { useEffect, useState } from 'react';
import { downloadFile, parseOrganizationUrl } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import type { Account } from '../model/account';
import { useSessionManager } from '../session/SessionProvider';

/** Returns a local copy of the avatar, downloaded with the token of `account` even if inactive. */
export function useAvatarUri(account: Account): string | undefined {
  const services = useServices();
  const session = useSessionManager().getSession(account);
  const { id: accountId, avatarUrl = '' } = account;
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const location = parseOrganizationUrl(avatarUrl);
    if (location) {
      const { organization, path } = location;
      const scope = { accountId, organization, services, client: session.getClient(organization) };
      downloadFile(scope, { encoded: path, template: '/{image}' }, 'avatar.png').then(setUri, () =>
        setUri(undefined),
      );
    }
  }, [accountId, avatarUrl, services, session]);

  return uri;
}
