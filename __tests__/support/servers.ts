const openServers = [];

/** Starts a fake server that is closed after the current test. */
export async function startTestServer(dataset = 'demo') {
  // Loaded on demand, so that unit tests do not load the fixtures.
  const { startServer } = require('../../dev/server/startServer');
  const server = await startServer({ dataset });
  openServers.push(server);
  return server;
}

export async function closeServers() {
  await Promise.all(openServers.splice(0).map(server => server.close()));
}
