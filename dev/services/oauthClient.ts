import type { OAuthClient, OAuthTokens } from '../../src/shared/services/types';

interface TokenResponse {
  access_token: string;
  refresh_token?: string;
  expires_in: number;
}

/** Signs in to the fake server without opening a browser. It runs in Node, a browser and Hermes. */
export function createFakeOAuthClient(serverUrl: string): OAuthClient {
  function getEndpointUrl(tenantId = 'organizations'): string {
    return `${serverUrl}/login.microsoftonline.com/${tenantId}/oauth2/v2.0`;
  }

  async function requestTokens(form: string, tenantId?: string): Promise<OAuthTokens | null> {
    const response = await fetch(`${getEndpointUrl(tenantId)}/token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: form,
    });
    if (response.status === 400 || response.status === 401) {
      return null;
    }
    if (!response.ok) {
      throw new Error(`The token endpoint answered with status ${response.status}.`);
    }
    const body = (await response.json()) as TokenResponse;
    return {
      accessToken: body.access_token,
      expiresAt: Date.now() + body.expires_in * 1000,
      refreshToken: body.refresh_token ?? null,
    };
  }

  return {
    isConfigured: true,

    async authorize({ tenantId, loginHint = '' }) {
      const query = `login_hint=${encodeURIComponent(loginHint)}`;
      const response = await fetch(`${getEndpointUrl(tenantId)}/authorize?${query}`);
      if (!response.ok) {
        throw new Error(`The authorization endpoint answered with status ${response.status}.`);
      }
      const { code } = (await response.json()) as { code: string };
      return requestTokens(`grant_type=authorization_code&code=${code}`, tenantId);
    },

    refreshTokens: ({ refreshToken, tenantId }) =>
      requestTokens(`grant_type=refresh_token&refresh_token=${refreshToken}`, tenantId),
  };
}
