import { getPerson, PEOPLE } from '../core/people';
import { createRouter, type RouteContext } from '../core/routing';
import { DEFAULT_OAUTH_ALIAS } from '../testLogins';
import { issueToken, LIFETIME_MS_BY_KIND, readToken } from './oauthTokens';

const OAUTH_API = '/login.microsoftonline.com/:tenant/oauth2/v2.0';

/** `organizations` selects the user's home tenant, which is that of the first organization. */
function findTenantId(context: RouteContext): string | undefined {
  const tenant = context.req.param('tenant');
  return context.var.organizations.find(
    ({ tenantId }) => tenant === 'organizations' || tenant === tenantId,
  )?.tenantId;
}

function readGrant({ grant_type: grantType, code, refresh_token }: Record<string, string>) {
  if (grantType === 'authorization_code') {
    return readToken('code', code);
  }
  return grantType === 'refresh_token' ? readToken('refresh', refresh_token) : undefined;
}

export const entraRoutes = createRouter();

// Stands in for the sign-in pages and their redirect to the app.
entraRoutes.get(`${OAUTH_API}/authorize`, context => {
  const tenantId = findTenantId(context);
  if (!tenantId) {
    return context.json({ error: 'invalid_tenant' }, 400);
  }
  const person =
    PEOPLE.find(({ uniqueName }) => uniqueName === context.req.query('login_hint')) ??
    getPerson(DEFAULT_OAUTH_ALIAS);
  return context.json({ code: issueToken('code', { person, tenantId }) });
});

// A refresh token is valid for every tenant, and each response has a new one.
entraRoutes.post(`${OAUTH_API}/token`, async context => {
  const tenantId = findTenantId(context);
  const person = readGrant(await context.req.parseBody<Record<string, string>>())?.person;
  if (!person || !tenantId) {
    return context.json({ error: 'invalid_grant' }, 400);
  }
  return context.json({
    token_type: 'Bearer',
    access_token: issueToken('access', { person, tenantId }),
    refresh_token: issueToken('refresh', { person, tenantId }),
    expires_in: LIFETIME_MS_BY_KIND.access / 1000,
  });
});
