import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from '../../dev/server/startServer';
import { createFakeServices } from '../../dev/services/createFakeServices';
import { baseApi, createApiStore, createHttpClient, createListCache } from '../../src/shared/api';
import { startTestServer } from '../support/servers';
import { MUTATION_ARGUMENTS, QUERY_ARGUMENTS } from './endpointTable';
import {
  DROP_AFTER_ROUTE,
  forEachFault,
  READ_FAULTS,
  runWithFault,
  TIMEOUT_AFTER_ROUTE,
  WRITE_FAULTS,
} from './faultTable';
import { countRecords } from './serverRecords';

const FEATURES_DIRECTORY = join(__dirname, '../../src/features');
/** These show a fallback instead of an error: a placeholder, a generic name, or the sign-in screen. */
const FALLBACK_ENDPOINTS = ['downloadImage', 'getDisplayNames', 'getCurrentUser'];
const ALL_REQUESTS = [{}];
const WRITE_REQUESTS = ['POST', 'PUT', 'PATCH', 'DELETE'].map(method => ({ method }));
const ONE_HOUR_MS = 3_600_000;

const QUERY_NAMES = Object.keys(QUERY_ARGUMENTS);
const MULTI_ROUTE_QUERY_NAMES = [
  'listProjectMembers',
  'listWorkItems',
  'listSavedQueries',
  'listWorkItemTypes',
  'listProjectTeams',
  'getTeamSettings',
  'getSprintItems',
  'getSprintCapacity',
  'getBoard',
  'getRunTestReport',
  'listRunWorkItems',
  'getPullRequest',
  'listPullRequestWorkItems',
];

/** Each mutation that adds a record, and the `countRecords` key of that record. */
const CREATING_MUTATIONS = [
  ['createWorkItem', 'workItems'],
  ['addWorkItemComment', 'workItemComments'],
  ['addWorkItemLink', 'relatedLinks'],
  ['attachFile', 'attachments'],
  ['queueRun', 'runs'],
  ['queueRerun', 'runs'],
  ['requeuePolicyEvaluation', 'runs'],
  ['createPullRequest', 'pullRequests'],
  ['createPullRequestThread', 'pullRequestComments'],
  ['savePullRequestComment', 'pullRequestComments'],
];

const CHANGING_MUTATIONS = Object.keys(MUTATION_ARGUMENTS).filter(
  name => !CREATING_MUTATIONS.some(([creatingName]) => creatingName === name),
);

beforeAll(() => {
  readdirSync(FEATURES_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('Api.ts'))
    .forEach(path => require(join(FEATURES_DIRECTORY, path)));
});

beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});

/** Creates an API store with no screens. `callEndpoint` resolves with `{data, error}`. */
async function prepareEndpoint(endpointName, sharedServer?) {
  const server = sharedServer ?? (await startTestServer());
  const services = createFakeServices(server.url);
  const scope = { accountId: 'maya', organization: 'northwind', services };
  const credentials = {
    getAuthorization: async () => `Basic ${btoa(':dev-token')}`,
    refreshAuthorization: async () => false,
  };
  const { dispatch } = createApiStore({
    ...scope,
    client: createHttpClient({ ...scope, credentials }),
    listCache: createListCache(services.keyValueStorage, scope.accountId, scope.organization),
  });

  const startRequest = (name, argument) =>
    dispatch(baseApi.endpoints[name].initiate(argument, { forceRefetch: true }));
  const readData = (name, argument) => startRequest(name, argument).unwrap();

  const entry = { ...QUERY_ARGUMENTS, ...MUTATION_ARGUMENTS }[endpointName];
  const argument =
    typeof entry === 'function' ? await entry(readData, { server, services }) : entry;
  server.requests.length = 0;

  return {
    server,
    readData,
    callEndpoint: changes =>
      startRequest(endpointName, changes ? { ...argument, ...changes } : argument),
    countWrites: () => server.requests.filter(({ method }) => method !== 'GET').length,
  };
}

test('the tables list every endpoint', () => {
  const listedNames = Object.keys({ ...QUERY_ARGUMENTS, ...MUTATION_ARGUMENTS });

  expect([...listedNames, ...FALLBACK_ENDPOINTS].sort()).toEqual(
    Object.keys(baseApi.endpoints).sort(),
  );
});

describe('queries', () => {
  // Queries change no record, so they can share one server.
  let server;

  beforeAll(async () => {
    server = await startServer();
  });
  afterEach(() => server.clearOverrides());
  afterAll(() => server.close());

  test.each(QUERY_NAMES)('%s reports each fault, keeps its data, and recovers', async name => {
    const { callEndpoint } = await prepareEndpoint(name, server);
    const loadedData = await callEndpoint().unwrap();

    await forEachFault(READ_FAULTS, async fault => {
      const { data, error } = await runWithFault(server, fault, ALL_REQUESTS, callEndpoint);
      expect(error?.kind).toBe(fault.kind);
      expect(data).toBe(loadedData);
    });

    expect((await callEndpoint()).error).toBeUndefined();
  });

  test.each(MULTI_ROUTE_QUERY_NAMES)('%s fails when any one of its routes fails', async name => {
    const { callEndpoint } = await prepareEndpoint(name, server);
    // Only the first call also loads the metadata that other endpoints cache.
    await callEndpoint().unwrap();
    server.requests.length = 0;
    await callEndpoint().unwrap();
    const paths = new Set(server.requests.map(({ url }) => new URL(url).pathname));
    const faults = [...paths].map(path => ({ name: `500 on ${path}`, pathPattern: `${path}\\?` }));

    await forEachFault(faults, async ({ pathPattern }) => {
      server.clearOverrides();
      server.addOverride({ pathPattern, status: 500 });
      expect((await callEndpoint()).error?.kind).toBe('server');
    });
  });
});

test.each(Object.keys(MUTATION_ARGUMENTS))(
  '%s reports each fault, resends only after a 429, and recovers',
  async endpointName => {
    const { server, callEndpoint, countWrites } = await prepareEndpoint(endpointName);

    await forEachFault(WRITE_FAULTS, async fault => {
      server.requests.length = 0;
      const { error } = await runWithFault(server, fault, WRITE_REQUESTS, callEndpoint);
      expect(error?.kind).toBe(fault.kind);
      expect(countWrites()).toBe(fault.kind === 'throttled' ? 4 : 1);
    });
    server.clearOverrides();

    expect((await callEndpoint()).error).toBeUndefined();
  },
);

describe.each([DROP_AFTER_ROUTE, TIMEOUT_AFTER_ROUTE])('after $name', fault => {
  test.each(CREATING_MUTATIONS)('a retry of %s leaves one record', async (endpointName, kind) => {
    const { server, callEndpoint } = await prepareEndpoint(endpointName);
    const initialCount = countRecords(server)[kind];
    const attemptTimes = [Date.now()];
    const { error } = await runWithFault(server, fault, WRITE_REQUESTS, callEndpoint);
    expect(error?.kind).toBe(fault.kind);

    await callEndpoint({ attemptTimes }).unwrap();

    expect(countRecords(server)[kind]).toBe(initialCount + 1);
  });

  test.each(CHANGING_MUTATIONS)('a retry of %s succeeds', async endpointName => {
    const { server, callEndpoint } = await prepareEndpoint(endpointName);
    const { error } = await runWithFault(server, fault, WRITE_REQUESTS, callEndpoint);
    expect(error?.kind).toBe(fault.kind);

    expect((await callEndpoint()).error).toBeUndefined();
  });
});

describe.each(['listRunApprovals', 'listReleaseApprovals'])('an approval of %s', listName => {
  async function prepareApprovedApproval() {
    const { callEndpoint, readData } = await prepareEndpoint('decideApproval');
    const [approval] = await readData(listName, 'Storefront');
    await callEndpoint({ approval }).unwrap();
    return decision => callEndpoint({ approval, decision });
  }

  test('accepts the same decision again', async () => {
    const decideApproval = await prepareApprovedApproval();

    expect((await decideApproval('approved')).error).toBeUndefined();
  });

  test('refuses the opposite decision', async () => {
    const decideApproval = await prepareApprovedApproval();

    expect((await decideApproval('rejected')).error?.kind).toBe('badRequest');
  });
});

test.each(
  ['createWorkItem', 'addWorkItemComment', 'queueRun'].flatMap(name => [
    [name, ONE_HOUR_MS],
    [name, -ONE_HOUR_MS],
  ]),
)('a retry of %s leaves one record when the device clock is off by %d ms', async (name, skewMs) => {
  const { server, callEndpoint } = await prepareEndpoint(name);
  const serviceTime = new Date();
  await callEndpoint().unwrap();
  const expectedCounts = countRecords(server);
  server.addOverride({ headers: { Date: serviceTime.toUTCString() } });
  jest.setSystemTime(serviceTime.getTime() + skewMs);

  await callEndpoint({ attemptTimes: [Date.now()] }).unwrap();

  expect(countRecords(server)).toEqual(expectedCounts);
});

test.each([
  ['addWorkItemComment', 'workItemComments'],
  ['createPullRequestThread', 'pullRequestComments'],
  ['savePullRequestComment', 'pullRequestComments'],
  ['queueRun', 'runs'],
])('a retry of %s does not mistake an older, equal record for its own', async (name, kind) => {
  const { server, callEndpoint } = await prepareEndpoint(name);
  const initialCount = countRecords(server)[kind];
  await callEndpoint().unwrap();
  jest.setSystemTime(Date.now() + ONE_HOUR_MS);

  await callEndpoint({ attemptTimes: [Date.now()] }).unwrap();

  expect(countRecords(server)[kind]).toBe(initialCount + 2);
});
