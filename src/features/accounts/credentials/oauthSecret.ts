import * as v from 'valibot';
import { RequestError } from '../../../shared/api';
import type { OAuthTokens } from '../../../shared/services';

/** An absent `tenantId` stands for the user's home tenant. */
const tenantIdSchema = v.optional(v.string());

const oauthSecretSchema = v.object({
  /** Valid for every tenant. Null when the provider issued none. */
  refreshToken: v.nullable(v.string()),
  accessTokens: v.array(
    v.object({ tenantId: tenantIdSchema, value: v.string(), expiresAt: v.number() }),
  ),
  discoveredTenants: v.array(v.object({ organization: v.string(), tenantId: tenantIdSchema })),
});

/** What secure storage holds for an OAuth account, as JSON. */
export type OAuthSecret = v.InferOutput<typeof oauthSecretSchema>;

export const EMPTY_OAUTH_SECRET: OAuthSecret = {
  refreshToken: null,
  accessTokens: [],
  discoveredTenants: [],
};

export function parseOAuthSecret(text: string): OAuthSecret {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), oauthSecretSchema), text);
  if (!result.success) {
    // The parser's own issues quote `text`, which holds tokens.
    throw new RequestError({ kind: 'unauthorized' });
  }
  return result.output;
}

export function findAccessToken(secret: OAuthSecret, tenantId: string | undefined) {
  return secret.accessTokens.find(token => token.tenantId === tenantId);
}

/** Returns `secret` with the tenant's access token replaced and the refresh token rotated. */
export function addTokens(
  secret: OAuthSecret,
  tenantId: string | undefined,
  { accessToken, expiresAt, refreshToken }: OAuthTokens,
): OAuthSecret {
  return {
    ...secret,
    refreshToken: refreshToken ?? secret.refreshToken,
    accessTokens: [
      ...secret.accessTokens.filter(token => token.tenantId !== tenantId),
      { tenantId, value: accessToken, expiresAt },
    ],
  };
}
