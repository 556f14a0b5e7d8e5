import {
  authorize,
  refresh,
  type AuthConfiguration,
  type RefreshResult,
} from 'react-native-app-auth';
import type { OAuthClient, OAuthTokens } from '../shared/services';

/** Entra appends a slash to a redirect URL that has none, and iOS then ignores the response. */
const REDIRECT_URL = 'app.pipit.mobile://oauth/';
const AZURE_DEVOPS_RESOURCE_ID = '499b84ac-1321-427f-aa17-267ca6975798';
const SCOPES = [`${AZURE_DEVOPS_RESOURCE_ID}/.default`, 'offline_access', 'openid', 'profile'];

/** Canceling has no code of its own. iOS localizes the text around its error domain and code. */
const CANCELLATION_MESSAGE_PATTERN =
  /^User cancelled flow$|^Data intent is null$|org\.openid\.appauth\.general\D*-3\b/;

const REFUSAL_CODES = [
  'consent_required',
  'interaction_required',
  'invalid_client',
  'invalid_grant',
  'unauthorized_client',
];

/** iOS has no code for Entra's own errors, such as `interaction_required`, only this domain. */
const IOS_TOKEN_ERROR_DOMAIN = 'org.openid.appauth.oauth_token';

interface NativeAuthError extends Error {
  code: string;
  domain?: string;
}

function isCancellation({ code, message }: NativeAuthError): boolean {
  // `access_denied` is the Cancel button on Entra's own pages.
  return code === 'access_denied' || CANCELLATION_MESSAGE_PATTERN.test(message);
}

function isRefusal({ code, domain }: NativeAuthError): boolean {
  return REFUSAL_CODES.includes(code) || domain === IOS_TOKEN_ERROR_DOMAIN;
}

function createConfiguration(clientId: string, tenantId = 'organizations'): AuthConfiguration {
  const baseUrl = `https://login.microsoftonline.com/${encodeURIComponent(tenantId)}/oauth2/v2.0`;
  return {
    clientId,
    redirectUrl: REDIRECT_URL,
    scopes: SCOPES,
    // Multi-tenant discovery returns a literal `{tenantid}` in its issuer, which fails validation.
    serviceConfiguration: {
      authorizationEndpoint: `${baseUrl}/authorize`,
      tokenEndpoint: `${baseUrl}/token`,
    },
  };
}

function mapTokens(result: RefreshResult): OAuthTokens {
  return {
    accessToken: result.accessToken,
    expiresAt: Date.parse(result.accessTokenExpirationDate),
    // An absent refresh token is an empty string on iOS.
    refreshToken: result.refreshToken || null,
  };
}

export function createOAuthClient(clientId: string): OAuthClient {
  return {
    isConfigured: clientId !== '',

    async authorize({ tenantId, loginHint }) {
      try {
        const result = await authorize({
          ...createConfiguration(clientId, tenantId),
          // With neither parameter, the browser's session silently selects the previous account.
          additionalParameters: loginHint
            ? { login_hint: loginHint }
            : { prompt: 'select_account' },
        });
        return mapTokens(result);
      } catch (error) {
        if (isCancellation(error as NativeAuthError)) {
          return null;
        }
        throw error;
      }
    },

    async refreshTokens({ refreshToken, tenantId }) {
      try {
        return mapTokens(await refresh(createConfiguration(clientId, tenantId), { refreshToken }));
      } catch (error) {
        if (isRefusal(error as NativeAuthError)) {
          return null;
        }
        throw error;
      }
    },
  };
}
