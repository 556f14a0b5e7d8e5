import { issueToken, LIFETIME_MS_BY_KIND } from '../../dev/server/accounts/oauthTokens';
import { createOrganizations } from '../../dev/server/core/organizations';
import { getPerson } from '../../dev/server/core/people';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';

export function storeSlice(device, sliceName, state) {
  device.storedItems.set(`device/${sliceName}`, JSON.stringify({ version: 1, state }));
}

function storeAccount(device, fields, secret) {
  const account = { ...fields, tokenRef: fields.id };
  const storedText = device.storedItems.get('device/accounts');
  const storedAccounts = storedText ? JSON.parse(storedText).state.accounts : [];
  const accounts = [...storedAccounts.filter(({ id }) => id !== account.id), account];

  device.secrets.set(account.tokenRef, secret);
  storeSlice(device, 'accounts', { accounts, activeAccountId: account.id });
  return account;
}

/** Adds a PAT account as the active one, as an earlier sign-in would have, and returns it. */
export function storePatAccount({ device }, { organization, token, alias } = DEFAULT_LOGIN) {
  const { id: userId, displayName, uniqueName } = getPerson(alias);
  const fields = {
    id: `pat.${organization}.${userId}`,
    kind: 'pat',
    displayName,
    email: uniqueName,
    organizations: [{ name: organization }],
    activeOrg: organization,
  };
  return storeAccount(device, fields, token);
}

/** Returns Daniel's OAuth secret, with an access token for the tenant of northwind. */
export function createOAuthSecret({ expiresInMs = LIFETIME_MS_BY_KIND.access } = {}) {
  const [{ name: organization, tenantId }] = createOrganizations('empty');
  const claims = { person: getPerson('daniel'), tenantId };
  const expiresAt = Date.now() + expiresInMs;

  return JSON.stringify({
    refreshToken: issueToken('refresh', claims),
    accessTokens: [{ tenantId, value: issueToken('access', claims), expiresAt }],
    discoveredTenants: [{ organization, tenantId }],
  });
}

/** Adds Daniel's OAuth account as the active one, in northwind, and returns it. */
export function storeOAuthAccount({ device }, secretOptions) {
  const { profileId, displayName, uniqueName } = getPerson('daniel');
  const fields = {
    id: `oauth.${profileId}`,
    kind: 'oauth',
    displayName,
    email: uniqueName,
    memberId: profileId,
    organizations: [{ name: 'fabrikam' }, { name: 'northwind' }],
    activeOrg: 'northwind',
  };
  return storeAccount(device, fields, createOAuthSecret(secretOptions));
}
