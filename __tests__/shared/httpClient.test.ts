import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/services/createFakeServices';
import { toApiError } from '../../src/shared/api/apiError';
import { apiPath } from '../../src/shared/api/apiPath';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { startTestServer } from '../support/servers';

const PROJECTS_PATH = apiPath`/_apis/projects`;
const PROJECTS_REQUEST = { pathPattern: '/projects' };

function toAuthorization(token) {
  return `Basic ${btoa(`:${token}`)}`;
}

/** Each refresh replaces the token with the next one of `tokens`, while there is one. */
async function createClient(tokens = ['dev-token']) {
  const server = await startTestServer();
  const onTokenRejected = jest.fn();
  const onExchange = jest.fn();
  const client = createHttpClient({
    services: createFakeServices(server.url),
    organization: 'northwind',
    credentials: {
      getAuthorization: async () => toAuthorization(tokens[0]),
      refreshAuthorization: async () => tokens.length > 1 && Boolean(tokens.shift()),
    },
    onTokenRejected,
    onExchange,
  });
  const getError = (path = PROJECTS_PATH) => client.get(path).catch(toApiError);
  const waitForArrival = () => waitFor(() => expect(server.requests).toHaveLength(1));
  return { server, client, getError, waitForArrival, onTokenRejected, onExchange };
}

test.each([
  [203, 'unauthorized'],
  [400, 'badRequest'],
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'notFound'],
  [409, 'conflict'],
  [412, 'conflict'],
  [500, 'server'],
])('maps status %i to %s', async (status, kind) => {
  const { server, getError } = await createClient();
  server.addOverride({ status });

  expect(await getError()).toMatchObject({ kind, status });
});

test("reads the service's reason from a body that starts with a byte order mark", async () => {
  const { server, getError } = await createClient();
  server.addOverride({ status: 503, body: '\uFEFF{"message":"Deactivated"}' });

  expect(await getError()).toMatchObject({ kind: 'server', message: 'Deactivated' });
});

test('treats a concurrent save as a conflict, whatever its status', async () => {
  const { server, getError } = await createClient();
  server.addOverride({ status: 400, body: { message: 'TF26071: This work item has changed.' } });

  expect(await getError()).toMatchObject({ kind: 'conflict' });
});

test('rejects a successful response whose body is not JSON', async () => {
  const { server, getError } = await createClient();
  server.addOverride({ body: '<html>Hotel Wi-Fi</html>' });

  expect(await getError()).toMatchObject({ kind: 'unexpected' });
});

test('reports a token that the service rejects', async () => {
  const { getError, onTokenRejected } = await createClient(['revoked-token']);

  await getError();

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

test('names a missing scope without rejecting the token', async () => {
  const { getError, onTokenRejected } = await createClient(['dev-token-work-only']);

  const error = await getError(apiPath`/Storefront/_apis/git/repositories`);

  expect(error).toMatchObject({ kind: 'unauthorized', missingScope: 'Code (Read & write)' });
  expect(onTokenRejected).not.toHaveBeenCalled();
});

test('repeats a refused request with a refreshed token', async () => {
  const { client } = await createClient(['expired-token', 'dev-token']);

  expect(await client.getList(PROJECTS_PATH)).not.toHaveLength(0);
});

test('refreshes the token only once for a request', async () => {
  const { server, getError } = await createClient(['first', 'second', 'third', 'fourth']);

  await getError();

  expect(server.getRequests(PROJECTS_REQUEST)).toHaveLength(2);
});

test('succeeds on the third retry after a 429', async () => {
  const { server, client } = await createClient();
  server.addOverride({ status: 429, headers: { 'Retry-After': '0' }, count: 3 });

  expect(await client.getList(PROJECTS_PATH)).not.toHaveLength(0);
});

test('stops after three retries of a 429', async () => {
  const { server, getError } = await createClient();
  server.addOverride({ status: 429, headers: { 'Retry-After': '0' } });

  expect(await getError()).toMatchObject({ kind: 'throttled' });
  expect(server.requests).toHaveLength(4);
});

test('postpones the next request by the Retry-After of a successful response', async () => {
  const { server, client } = await createClient();
  server.addOverride({ headers: { 'Retry-After': '20' }, count: 1 });
  jest.useFakeTimers({ advanceTimers: true });
  await client.get(PROJECTS_PATH);

  const nextResponse = client.get(PROJECTS_PATH);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(server.requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(10_000);
  await nextResponse;
  expect(server.requests).toHaveLength(2);
});

test('fails at once when Retry-After exceeds a minute', async () => {
  const { server, getError } = await createClient();
  server.addOverride({ status: 429, headers: { 'Retry-After': '300' } });

  expect(await getError()).toMatchObject({ kind: 'throttled' });
});

test('times out after 30 seconds', async () => {
  const { server, getError, waitForArrival } = await createClient();
  server.holdRequests();
  jest.useFakeTimers({ advanceTimers: true });

  const error = getError();
  await waitForArrival();
  jest.advanceTimersByTime(30_000);

  expect(await error).toMatchObject({ kind: 'timeout' });
});

test('does not repeat a write after a server error', async () => {
  const { server, client } = await createClient();
  server.addOverride({ status: 500 });

  await expect(client.post(PROJECTS_PATH, {})).rejects.toThrow();

  expect(server.requests).toHaveLength(1);
});

test('reports a dropped connection as a network error', async () => {
  const { server, getError } = await createClient();
  server.addOverride({ dropConnection: 'beforeRoute' });

  expect(await getError()).toEqual({ kind: 'network' });
});

test('aborts a pending request when the client closes', async () => {
  const { server, client, getError, waitForArrival } = await createClient();
  server.holdRequests();
  const error = getError();
  await waitForArrival();

  client.close();

  expect(await error).toEqual({ kind: 'aborted' });
});

test('percent-encodes the values in a path', async () => {
  const { server, getError } = await createClient();

  await getError(apiPath`/_apis/projects/${'R&D / 50%?#'}`);

  expect(server.requests[0].url).toContain('/projects/R%26D%20%2F%2050%25%3F%23?api-version');
});

test('reports an exchange by its route template, without the values', async () => {
  const { client, onExchange } = await createClient();

  await client.get(apiPath`/_apis/projects/${'Storefront'}`);

  expect(onExchange).toHaveBeenCalledWith({
    method: 'GET',
    host: 'devOps',
    routeTemplate: '/_apis/projects/{}',
    outcome: 200,
    durationMs: expect.any(Number),
  });
});
