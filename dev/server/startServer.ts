import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { cors } from 'hono/cors';
import { accountRoutes } from './accounts/routes';
import { boardRoutes } from './boards/routes';
import { createControlRoutes, createControls, type Controls } from './core/controls';
import type { Dataset } from './core/organizations';
import { applyOverrides } from './core/overrides';
import { logExchanges, recordRequests } from './core/recording';
import { createRouter } from './core/routing';
import { peopleRoutes } from './people/routes';
import { pipelineRoutes } from './pipelines/routes';
import { projectRoutes } from './projects/routes';
import { pullRequestRoutes } from './pullRequests/routes';
import { repoRoutes } from './repos/routes';
import { workItemRoutes } from './workItems/routes';

const SERVICE_ROUTERS = [
  accountRoutes,
  projectRoutes,
  peopleRoutes,
  workItemRoutes,
  boardRoutes,
  pipelineRoutes,
  repoRoutes,
  pullRequestRoutes,
];

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

function createApp(controls: Controls) {
  const app = createRouter();
  app.use(
    cors({
      origin: origin => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
      exposeHeaders: ['Date', 'Retry-After', 'x-ms-continuationtoken', 'X-VSS-ResourceTenant'],
      maxAge: 600,
    }),
  );
  // Node's own Date header would ignore a test's fake clock, which the records' times follow.
  app.use(async (context, next) => {
    await next();
    context.header('Date', context.res.headers.get('Date') ?? new Date().toUTCString());
  });
  app.route('/_control', createControlRoutes(controls));
  app.use(recordRequests(controls.requests), applyOverrides(controls.overrides));
  if (process.env.EXCHANGE_LOG_PATH) {
    app.use(logExchanges(process.env.EXCHANGE_LOG_PATH));
  }
  app.use((context, next) => {
    context.set('organizations', controls.getOrganizations());
    return next();
  });
  SERVICE_ROUTERS.forEach(router => app.route('/', router));
  return app;
}

interface ServerOptions {
  /** The default, 0, selects a free port. */
  port?: number;
  dataset?: Dataset;
}

/** Starts a fake Azure DevOps that serves `https://<host>/<path>` at `<url>/<host>/<path>`. */
export async function startServer({ port = 0, dataset = 'demo' }: ServerOptions = {}) {
  const controls = createControls(dataset);
  const server = serve({
    fetch: createApp(controls).fetch,
    hostname: '127.0.0.1',
    port,
    overrideGlobalObjects: false,
    // Closing an idle socket can race with a client that reuses it.
    serverOptions: { keepAliveTimeout: 0 },
  }) as Server;
  await once(server, 'listening');

  return {
    ...controls,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
