import { createMiddleware } from 'hono/factory';
import { getPerson } from '../core/people';
import { getOrganization, type RouteContext, type ServerEnvironment } from '../core/routing';
import { TEST_LOGINS } from '../testLogins';

function refuseToken(context: RouteContext): Response {
  if (context.req.header('X-TFS-FedAuthRedirect') === 'Suppress') {
    return context.body(null, 401);
  }
  return context.html('<html><title>Sign in</title></html>', 203);
}

/** Sets `user` from the Authorization header, on routes with an `:organization` parameter. */
export const authenticateRequest = createMiddleware<ServerEnvironment>(async (context, next) => {
  const organization = getOrganization(context);
  const login = TEST_LOGINS.find(
    ({ token }) => context.req.header('Authorization') === `Basic ${btoa(`:${token}`)}`,
  );
  if (
    login?.organization !== organization.name ||
    login.deniedPathPattern?.test(context.req.path)
  ) {
    return refuseToken(context);
  }
  context.set('user', getPerson(login.alias));
  await next();
});
