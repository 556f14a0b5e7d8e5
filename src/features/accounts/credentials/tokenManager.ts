import { millisecondsInMinute } from 'date-fns/constants';
import { RequestError, toApiError, type Credentials } from '../../../shared/api';
import type { Services } from '../../../shared/services';
import { createTaskQueue } from '../../../shared/utils/createTaskQueue';
import { discoverTenantId } from '../api/tenantDiscovery';
import { addTokens, findAccessToken, parseOAuthSecret, type OAuthSecret } from './oauthSecret';
import type { SecretStore } from './secretStore';

const REFRESH_MARGIN_MS = 5 * millisecondsInMinute;
/** Some routes answer a valid token with 401, so repeated 401s must not each cause a refresh. */
const REJECTION_COOLDOWN_MS = millisecondsInMinute;

/** Undefined stands for the user's home tenant. */
type TenantId = string | undefined;

/** Keeps one access token per tenant for an OAuth account. */
export function createTokenManager(
  services: Pick<Services, 'oauthClient' | 'serviceUrls'>,
  secretStore: SecretStore,
) {
  const enqueueTask = createTaskQueue();
  const pendingUpdates = new Map<string, Promise<OAuthSecret>>();
  const cooldownEndByTenant = new Map<TenantId, number>();

  async function readSecret(): Promise<OAuthSecret> {
    return parseOAuthSecret(await secretStore.readSecret());
  }

  /**
   * Runs one update at a time, because each refresh rotates the refresh token. Callers that pass
   * the `key` of a pending update share its result.
   */
  function updateSecret(key: string, getNextSecret: () => Promise<OAuthSecret>) {
    const update =
      pendingUpdates.get(key) ??
      enqueueTask(async () => {
        const nextSecret = await getNextSecret();
        // After a failed write the new secret stays in memory, and the stored one is still valid.
        await Promise.allSettled([secretStore.writeSecret(JSON.stringify(nextSecret))]);
        return nextSecret;
      }).finally(() => pendingUpdates.delete(key));
    pendingUpdates.set(key, update);
    return update;
  }

  async function getTenantId(organization: string | undefined): Promise<TenantId> {
    const findTenant = ({ discoveredTenants }: OAuthSecret) =>
      discoveredTenants.find(tenant => tenant.organization === organization);

    const knownTenant = findTenant(await readSecret());
    if (knownTenant || !organization) {
      return knownTenant?.tenantId;
    }
    const nextSecret = await updateSecret(`discover/${organization}`, async () => {
      const tenantId = await discoverTenantId(services.serviceUrls, organization);
      const secret = await readSecret();
      return {
        ...secret,
        discoveredTenants: [...secret.discoveredTenants, { organization, tenantId }],
      };
    });
    return findTenant(nextSecret)?.tenantId;
  }

  async function redeemRefreshToken(tenantId: TenantId): Promise<OAuthSecret> {
    const { refreshToken } = await readSecret();
    const tokens =
      refreshToken &&
      (await services.oauthClient.refreshTokens({ refreshToken, tenantId }).catch(() => {
        throw new RequestError({ kind: 'network' });
      }));

    // A sign-in during the request makes its result obsolete. After a sign-out, this read rejects.
    const secret = await readSecret();
    if (secret.refreshToken !== refreshToken) {
      return redeemRefreshToken(tenantId);
    }
    if (!tokens) {
      throw new RequestError({ kind: 'unauthorized' });
    }
    return addTokens(secret, tenantId, tokens);
  }

  async function refreshAccessToken(tenantId: TenantId): Promise<void> {
    await updateSecret(`refresh/${tenantId}`, () => redeemRefreshToken(tenantId));
  }

  /** Runs before each request, because timers stop while the app is in the background. */
  async function refreshBeforeExpiry(tenantId: TenantId): Promise<void> {
    const expiresAt = findAccessToken(await readSecret(), tenantId)?.expiresAt ?? 0;
    if (expiresAt - Date.now() > REFRESH_MARGIN_MS) {
      return;
    }
    try {
      await refreshAccessToken(tenantId);
    } catch (error) {
      const isTokenUsable = toApiError(error).kind === 'network' && expiresAt > Date.now();
      if (!isTokenUsable) {
        throw error;
      }
    }
  }

  async function readAuthorization(tenantId: TenantId): Promise<string> {
    return `Bearer ${findAccessToken(await readSecret(), tenantId)?.value}`;
  }

  /** Without `organization`, returns the credentials of the home tenant. */
  function getCredentials(organization?: string): Credentials {
    return {
      async getAuthorization() {
        const tenantId = await getTenantId(organization);
        await refreshBeforeExpiry(tenantId);
        return readAuthorization(tenantId);
      },

      async refreshAuthorization(rejectedAuthorization) {
        const tenantId = await getTenantId(organization);
        if (rejectedAuthorization !== (await readAuthorization(tenantId))) {
          return true;
        }
        if (Date.now() < (cooldownEndByTenant.get(tenantId) ?? 0)) {
          return false;
        }
        await refreshAccessToken(tenantId);
        cooldownEndByTenant.set(tenantId, Date.now() + REJECTION_COOLDOWN_MS);
        return true;
      },
    };
  }

  return { getCredentials };
}
