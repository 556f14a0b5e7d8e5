import { getPerson } from '../../dev/server/core/people';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';

/** Stores a PAT account as the active one, as an earlier sign-in would have. */
export function storePatAccount({ device }, { organization, token, alias } = DEFAULT_LOGIN) {
  const { id: userId, displayName, uniqueName } = getPerson(alias);
  const id = `pat.${organization}.${userId}`;
  const account = {
    id,
    kind: 'pat',
    displayName,
    email: uniqueName,
    tokenRef: id,
    activeOrg: organization,
  };
  const state = { accounts: [account], activeAccountId: id };

  device.secrets.set(id, token);
  device.storedItems.set('device/accounts', JSON.stringify({ version: 1, state }));
}
