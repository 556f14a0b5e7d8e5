import { toList } from '../core/paging';
import {
  createRouter,
  findByIdOrName,
  ORGANIZATION_API,
  requirePreviewVersion,
} from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { authenticateGlobalRequest, authenticateRequest, isMember } from './authentication';
import { entraRoutes } from './entraRoutes';

const GLOBAL_API = '/app.vssps.visualstudio.com/_apis';

const ORGANIZATION_HOSTS = ['dev.azure.com', 'vssps.dev.azure.com', 'vsrm.dev.azure.com'];

/** Must be mounted first, because it authenticates the routes of every other area. */
export const accountRoutes = createRouter();

accountRoutes.route('/', entraRoutes);

// Tenant discovery is anonymous, and answers 404 even for an organization that exists.
accountRoutes.get('/vssps.dev.azure.com/:organization', context => {
  const organization = findByIdOrName(context.var.organizations, context.req.param('organization'));
  context.header('X-VSS-ResourceTenant', organization?.tenantId);
  return context.body(null, 404);
});

accountRoutes.use(`${GLOBAL_API}/*`, authenticateGlobalRequest);
ORGANIZATION_HOSTS.forEach(host =>
  accountRoutes.use(`/${host}/:organization/*`, authenticateRequest),
);

accountRoutes.get(`${ORGANIZATION_API}/connectionData`, context => {
  requirePreviewVersion(context);
  const { id, descriptor, displayName, uniqueName } = context.var.user;
  return context.json({
    authenticatedUser: {
      id,
      subjectDescriptor: descriptor,
      providerDisplayName: displayName,
      properties: { Account: { $type: 'System.String', $value: uniqueName } },
    },
  });
});

accountRoutes.get(`${GLOBAL_API}/profile/profiles/me`, context => {
  const { profileId, displayName, uniqueName } = context.var.user;
  return context.json({
    id: profileId,
    publicAlias: profileId,
    displayName,
    emailAddress: uniqueName,
  });
});

accountRoutes.get(`${GLOBAL_API}/accounts`, context => {
  const { organizations, user } = context.var;
  if (context.req.query('memberId') !== user.profileId) {
    throw new ServiceError(400, 'ArgumentException', "memberId must be the caller's profile id.");
  }
  const accounts = organizations
    .filter(organization => isMember(user, organization))
    .map(({ id, name }) => ({
      accountId: id,
      accountName: name,
      accountUri: `https://vssps.dev.azure.com/${name}/`,
    }));
  return context.json(toList(accounts));
});
