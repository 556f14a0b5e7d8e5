import type { Exchange } from '../../../shared/api';
import { recordExchange, removeAccountData } from '../../../shared/device';
import { addAccount, setTokenRejected } from '../accountsSlice';
import type { Account } from '../model/account';
import type { SessionDependencies } from './accountClient';
import { createAccountSession, type AccountSession } from './accountSession';
import {
  authenticateWithOAuth,
  authenticateWithPat,
  type Authentication,
  type PatLogin,
} from './authenticate';

/** Signs accounts in and out, and keeps one session for each. */
export function createSessionManager(dependencies: SessionDependencies) {
  const { services, deviceStore } = dependencies;
  const sessionByAccountId = new Map<string, AccountSession>();
  const clientOptions = {
    services,
    onExchange: (exchange: Exchange) => deviceStore.dispatch(recordExchange(exchange)),
  };

  function getSession(account: Account): AccountSession {
    const session =
      sessionByAccountId.get(account.id) ?? createAccountSession(dependencies, account);
    sessionByAccountId.set(account.id, session);
    return session;
  }

  async function storeAccount({ account, secret }: Authentication): Promise<void> {
    await getSession(account).writeSecret(secret);
    deviceStore.dispatch(addAccount(account));
  }

  async function signInWithPat(login: PatLogin): Promise<void> {
    await storeAccount(await authenticateWithPat(clientOptions, login));
  }

  /** Resolves false when the user cancels. */
  async function signInWithOAuth(rejectedAccount?: Account): Promise<boolean> {
    const authentication = await authenticateWithOAuth(clientOptions, rejectedAccount);
    if (authentication) {
      await storeAccount(authentication);
    }
    return authentication !== null;
  }

  /** If a deletion fails, the account stays listed but locked, so that sign-out can be repeated. */
  async function signOut(account: Account): Promise<void> {
    try {
      await getSession(account).deleteSession();
      deviceStore.dispatch(removeAccountData(account.id));
    } catch (error) {
      for (const { name } of account.organizations) {
        deviceStore.dispatch(
          setTokenRejected({
            accountId: account.id,
            organizationName: name,
            isTokenRejected: true,
          }),
        );
      }
      throw error;
    } finally {
      sessionByAccountId.delete(account.id);
    }
  }

  return { getSession, signInWithPat, signInWithOAuth, signOut };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
