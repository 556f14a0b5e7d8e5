import { createListCache, type HttpClient, type Scope } from '../../../shared/api';
import { createPatCredentials } from '../credentials/patCredentials';
import { createPersistentSecretStore } from '../credentials/secretStore';
import { createTokenManager } from '../credentials/tokenManager';
import type { Account } from '../model/account';
import { deleteAccountCache } from './accountCache';
import { createAccountClient, type SessionDependencies } from './accountClient';

/**
 * Owns the secret, clients and list caches of one account. It outlives a switch, so that pending
 * saves finish under their own account and sign-out can still abort them.
 */
export function createAccountSession(
  dependencies: SessionDependencies,
  { id: accountId, kind, tokenRef }: Account,
) {
  const { services } = dependencies;
  const secretStore = createPersistentSecretStore(services.secureStorage, tokenRef);
  const tokenManager = kind === 'oauth' ? createTokenManager(services, secretStore) : undefined;
  const clientByOrganization = new Map<string, HttpClient>();
  const scopes: Scope[] = [];

  /** Without `organization`, returns a client for the `globalIdentity` host. */
  function getClient(organization = ''): HttpClient {
    let client = clientByOrganization.get(organization);
    if (!client) {
      const credentials =
        tokenManager?.getCredentials(organization) ?? createPatCredentials(secretStore);
      client = createAccountClient(dependencies, { accountId, organization, credentials });
      clientByOrganization.set(organization, client);
    }
    return client;
  }

  function createScope(organization: string): Scope {
    const listCache = createListCache(services.keyValueStorage, accountId, organization);
    const scope = { accountId, organization, services, listCache, client: getClient(organization) };
    scopes.push(scope);
    return scope;
  }

  /** In any other order, a late response could be written back after the deletion. */
  async function deleteSession(): Promise<void> {
    clientByOrganization.forEach(client => client.close());
    await Promise.all(scopes.map(scope => scope.listCache.close()));
    await secretStore.deleteSecret();
    await deleteAccountCache(services, accountId);
  }

  return { getClient, createScope, deleteSession, writeSecret: secretStore.writeSecret };
}

export type AccountSession = ReturnType<typeof createAccountSession>;
