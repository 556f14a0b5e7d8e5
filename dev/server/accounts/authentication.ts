import { createMiddleware } from 'hono/factory';
import { toProjectRef, type Organization } from '../core/organizations';
import { toList } from '../core/paging';
import { getPerson, type Person } from '../core/people';
import { getOrganization, type RouteContext, type ServerEnvironment } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { TEST_LOGINS } from '../testLogins';
import { readToken } from './oauthTokens';

const ANONYMOUS_USER_ID = 'aaaaaaaa-aaaa-aaaa-aaaa-aaaaaaaaaaaa';

const ANONYMOUS_USER = {
  id: ANONYMOUS_USER_ID,
  descriptor: `System:PublicAccess;${ANONYMOUS_USER_ID}`,
  providerDisplayName: 'Anonymous',
};

export function isMember(person: Person, { projects }: Organization): boolean {
  return projects.some(({ teams }) => teams.some(({ members }) => members.includes(person)));
}

function readBearerToken(context: RouteContext) {
  return readToken('access', /^Bearer (.+)$/.exec(context.req.header('Authorization') ?? '')?.[1]);
}

function findOAuthUser(context: RouteContext, organization: Organization): Person | undefined {
  const { person, tenantId } = readBearerToken(context) ?? {};
  if (person && (tenantId !== organization.tenantId || !isMember(person, organization))) {
    const message = `TF400813: The user '${person.uniqueName}' is not authorized to access this resource.`;
    throw new ServiceError(401, 'UnauthorizedRequestException', message);
  }
  return person;
}

function findPatUser(context: RouteContext, organization: Organization): Person | undefined {
  const login = TEST_LOGINS.find(
    ({ token }) => context.req.header('Authorization') === `Basic ${btoa(`:${token}`)}`,
  );
  const isAllowed =
    login?.organization === organization.name && !login.deniedPathPattern?.test(context.req.path);
  return isAllowed ? getPerson(login.alias) : undefined;
}

function refuseToken(context: RouteContext): Response {
  if (context.req.header('X-TFS-FedAuthRedirect') === 'Suppress') {
    return context.body(null, 401);
  }
  return context.html('<html><title>Sign in</title></html>', 203);
}

/** An organization with public projects treats a bad token as an anonymous visitor. */
function answerAnonymously(context: RouteContext, organization: Organization): Response {
  const publicProjects = organization.projects.filter(({ isPublic }) => isPublic);
  if (publicProjects.length > 0 && context.req.path.endsWith('/_apis/connectionData')) {
    return context.json({ authenticatedUser: ANONYMOUS_USER });
  }
  if (publicProjects.length > 0 && context.req.path.endsWith('/_apis/projects')) {
    return context.json(toList(publicProjects.map(toProjectRef)));
  }
  return refuseToken(context);
}

/** Sets `user` from the Authorization header, on routes with an `:organization` parameter. */
export const authenticateRequest = createMiddleware<ServerEnvironment>(async (context, next) => {
  const organization = getOrganization(context);
  const user = findOAuthUser(context, organization) ?? findPatUser(context, organization);
  if (!user) {
    return answerAnonymously(context, organization);
  }
  context.set('user', user);
  await next();
});

/** Sets `user` on the global host, which refuses an organization-scoped PAT. */
export const authenticateGlobalRequest = createMiddleware<ServerEnvironment>(
  async (context, next) => {
    const user = readBearerToken(context)?.person;
    if (!user) {
      return refuseToken(context);
    }
    context.set('user', user);
    await next();
  },
);
