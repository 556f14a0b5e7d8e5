import type { OAuthClient } from '../../src/shared/services/types';

/** Behaves as a build with no Entra client id. */
export function createFakeOAuthClient(serverUrl: string): OAuthClient {
  const rejectCall = () =>
    Promise.reject(new Error(`No OAuth client is registered at ${serverUrl}.`));
  return { isConfigured: false, authorize: rejectCall, refreshTokens: rejectCall };
}
