import { createRouter, ORGANIZATION_API, requirePreviewVersion } from '../core/routing';
import { authenticateRequest } from './authentication';

const ORGANIZATION_HOSTS = [
  'dev.azure.com',
  'vssps.dev.azure.com',
  'vsrm.dev.azure.com',
  'analytics.dev.azure.com',
];

/** Must be mounted first, because it authenticates the routes of every other area. */
export const accountRoutes = createRouter();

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
