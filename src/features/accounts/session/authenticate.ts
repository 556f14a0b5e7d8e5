import { createHttpClient, type Exchange } from '../../../shared/api';
import type { Services } from '../../../shared/services';
import { fetchProfile, verifyOrganizationAccess } from '../api/profileRequests';
import { discoverTenantId } from '../api/tenantDiscovery';
import { addTokens, EMPTY_OAUTH_SECRET } from '../credentials/oauthSecret';
import { createPatCredentials } from '../credentials/patCredentials';
import { createMemorySecretStore } from '../credentials/secretStore';
import { createTokenManager } from '../credentials/tokenManager';
import type { Account } from '../model/account';

/** An account that a temporary client has validated. Nothing of it is stored yet. */
export interface Authentication {
  account: Account;
  secret: string;
}

interface ClientOptions {
  services: Services;
  onExchange: (exchange: Exchange) => void;
}

export interface PatLogin {
  organization: string;
  token: string;
}

export async function authenticateWithPat(
  clientOptions: ClientOptions,
  { organization, token }: PatLogin,
): Promise<Authentication> {
  const credentials = createPatCredentials(createMemorySecretStore(token));
  const client = createHttpClient({ ...clientOptions, organization, credentials });
  const user = await verifyOrganizationAccess(client);
  const id = `pat.${organization}.${user.id}`;

  return {
    secret: token,
    account: {
      id,
      kind: 'pat',
      displayName: user.displayName,
      email: user.uniqueName,
      avatarUrl: user.imageUrl,
      tokenRef: id,
      organizations: [{ name: organization }],
      activeOrg: organization,
    },
  };
}

/**
 * Resolves null when the user cancels. A `rejectedAccount` signs in to the tenant of its active
 * organization, which can demand a second factor that the home tenant does not.
 */
export async function authenticateWithOAuth(
  clientOptions: ClientOptions,
  rejectedAccount?: Account,
): Promise<Authentication | null> {
  const { services } = clientOptions;
  const organization = rejectedAccount?.activeOrg;
  const tenantId = organization && (await discoverTenantId(services.serviceUrls, organization));
  const loginHint = rejectedAccount?.email;
  const tokens = await services.oauthClient.authorize({ tenantId, loginHint });
  if (!tokens) {
    return null;
  }

  const secretStore = createMemorySecretStore(
    JSON.stringify(addTokens(EMPTY_OAUTH_SECRET, tenantId, tokens)),
  );
  const credentials = createTokenManager(services, secretStore).getCredentials();
  const client = createHttpClient({ ...clientOptions, organization: '', credentials });
  const profile = await fetchProfile(client);
  const id = `oauth.${profile.id}`;
  const email = profile.emailAddress ?? '';

  return {
    secret: await secretStore.readSecret(),
    account: {
      id,
      kind: 'oauth',
      displayName: profile.displayName ?? email,
      email,
      memberId: profile.publicAlias,
      tokenRef: id,
      organizations: [],
    },
  };
}
