import type { Store } from '@reduxjs/toolkit';
import {
  createHttpClient,
  toApiError,
  type Credentials,
  type Exchange,
  type HttpClient,
} from '../../../shared/api';
import { recordExchange, setServiceReachable } from '../../../shared/device';
import type { Services } from '../../../shared/services';
import { selectActiveAccount, setTokenRejected, type AccountsState } from '../accountsSlice';
import { needsSignIn } from '../model/account';

export interface SessionDependencies {
  services: Services;
  deviceStore: Store<{ accounts: AccountsState }>;
}

interface AccountClientOptions {
  accountId: string;
  organization: string;
  credentials: Credentials;
}

/** Creates a client that reports its exchanges, reachability and token state to the device store. */
export function createAccountClient(
  { services, deviceStore }: SessionDependencies,
  { accountId, organization, credentials }: AccountClientOptions,
): HttpClient {
  function isActiveScope(): boolean {
    const account = selectActiveAccount(deviceStore.getState());
    return account?.id === accountId && account.activeOrg === organization && !needsSignIn(account);
  }

  // Only the active scope reports, because only it probes the service until it answers again.
  function reportReachability(outcome: Exchange['outcome']) {
    if (isActiveScope() && (typeof outcome === 'number' || outcome === 'network')) {
      deviceStore.dispatch(setServiceReachable(outcome !== 'network'));
    }
  }

  return createHttpClient({
    services,
    organization,
    credentials: {
      ...credentials,
      getAuthorization: () =>
        credentials.getAuthorization().catch((error: unknown) => {
          reportReachability(toApiError(error).kind);
          throw error;
        }),
    },
    onExchange(exchange) {
      deviceStore.dispatch(recordExchange(exchange));
      if (exchange.host === 'devOps') {
        reportReachability(exchange.outcome);
      }
    },
    onTokenRejected() {
      deviceStore.dispatch(
        setTokenRejected({ accountId, organizationName: organization, isTokenRejected: true }),
      );
    },
  });
}
