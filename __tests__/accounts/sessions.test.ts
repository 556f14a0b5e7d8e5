import { millisecondsInMinute } from 'date-fns/constants';
import { inspect } from 'node:util';
import { waitFor } from '@testing-library/react-native';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';
import { createFakeServices } from '../../dev/services/createFakeServices';
import { loadDeviceStore } from '../../src/app/store/deviceStore';
import { createSessionManager } from '../../src/features/accounts/session/sessionManager';
import { setDiagnosticsEnabled } from '../../src/features/settings/diagnosticsSlice';
import { apiPath, toApiError } from '../../src/shared/api';
import { draftsSlice } from '../../src/shared/device';
import { dumpStorage, REFUSED_REFRESH, TOKEN_ENDPOINT } from '../support/accounts';
import { startTestServer } from '../support/servers';
import { storeOAuthAccount } from '../support/storedAccounts';

const PROJECTS = { pathPattern: '/_apis/projects' };

/** Loads the device store with one OAuth account, and no screens. */
async function prepareSession(secretOptions) {
  const server = await startTestServer('empty');
  const services = createFakeServices(server.url);
  const account = storeOAuthAccount(services, secretOptions);
  const deviceStore = await loadDeviceStore(services, jest.fn());
  const sessionManager = createSessionManager({ services, deviceStore });
  const session = sessionManager.getSession(account);

  return {
    server,
    services,
    account,
    deviceStore,
    sessionManager,
    session,
    refreshTokens: jest.spyOn(services.oauthClient, 'refreshTokens'),
    waitForRequest: matcher => waitFor(() => expect(server.getRequests(matcher)).not.toEqual([])),
    /** Resolves with `success` or the error kind. */
    requestProjects: (organization = 'northwind') =>
      session
        .getClient(organization)
        .get(apiPath`/_apis/projects`)
        .then(
          () => 'success',
          error => toApiError(error).kind,
        ),
  };
}

test.each([
  { minutes: 6, refreshCount: 0 },
  { minutes: 4, refreshCount: 1 },
])('refreshes $refreshCount times at $minutes minutes before expiry', async testCase => {
  const { requestProjects, refreshTokens } = await prepareSession({
    expiresInMs: testCase.minutes * millisecondsInMinute,
  });

  expect(await requestProjects()).toBe('success');
  expect(refreshTokens).toHaveBeenCalledTimes(testCase.refreshCount);
});

test('shares one refresh among parallel requests', async () => {
  const { requestProjects, refreshTokens } = await prepareSession({ expiresInMs: 0 });

  await Promise.all([requestProjects(), requestProjects(), requestProjects()]);

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('refreshes the second tenant with the refresh token that the first one returned', async () => {
  const { requestProjects, refreshTokens } = await prepareSession({ expiresInMs: 0 });

  const outcomes = await Promise.all([requestProjects('northwind'), requestProjects('fabrikam')]);

  const { refreshToken } = await refreshTokens.mock.results[0].value;
  expect(outcomes).toEqual(['success', 'success']);
  expect(refreshTokens).toHaveBeenLastCalledWith(expect.objectContaining({ refreshToken }));
});

test('needs no discovery or refresh after a relaunch', async () => {
  const { server, services, account, deviceStore, requestProjects } = await prepareSession();
  await requestProjects('fabrikam');
  const requestCount = server.getRequests().length;

  const nextSession = createSessionManager({ services, deviceStore }).getSession(account);
  await nextSession.getClient('fabrikam').getAuthenticatedUser();

  expect(server.getRequests()).toHaveLength(requestCount + 1);
});

test('repeats tenant discovery after it has failed', async () => {
  const { server, requestProjects } = await prepareSession();
  server.addOverride({ method: 'HEAD', status: 503, count: 1 });

  expect(await requestProjects('fabrikam')).toBe('server');
  expect(await requestProjects('fabrikam')).toBe('success');
});

test('uses the unexpired token when the early refresh meets a network failure', async () => {
  const { server, requestProjects } = await prepareSession({
    expiresInMs: 4 * millisecondsInMinute,
  });
  server.addOverride({ ...TOKEN_ENDPOINT, dropConnection: 'beforeRoute' });

  expect(await requestProjects()).toBe('success');
});

test('uses a refreshed token that secure storage cannot save', async () => {
  const { services, requestProjects, refreshTokens } = await prepareSession({ expiresInMs: 0 });
  jest.spyOn(services.secureStorage, 'setSecret').mockRejectedValue(new Error('Disk is full.'));

  expect([await requestProjects(), await requestProjects()]).toEqual(['success', 'success']);
  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('repeats a request after a 401 and a silent refresh', async () => {
  const { server, requestProjects } = await prepareSession();
  server.addOverride({ ...PROJECTS, status: 401, count: 1 });

  expect(await requestProjects()).toBe('success');
});

test('refreshes only once when the service keeps answering 401', async () => {
  const { server, requestProjects, refreshTokens } = await prepareSession();
  server.addOverride({ pathPattern: '/_apis/', status: 401 });

  expect(await requestProjects()).toBe('unauthorized');
  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('rejects only the organization whose tenant refuses the refresh', async () => {
  const { server, deviceStore, requestProjects } = await prepareSession();
  server.addOverride(REFUSED_REFRESH);

  await Promise.all([requestProjects('fabrikam'), requestProjects('northwind')]);

  expect(deviceStore.getState().accounts.accounts[0].organizations).toEqual([
    { name: 'fabrikam', isTokenRejected: true },
    { name: 'northwind' },
  ]);
});

test.each([
  ['missing', async () => null],
  ['truncated', async () => '{"refreshToken":"dev-refr'],
  ['unreadable', () => Promise.reject(new Error('Decryption failed.'))],
])('asks for sign-in when the secret is %s', async (_description, getSecret) => {
  const { services, requestProjects } = await prepareSession();
  jest.spyOn(services.secureStorage, 'getSecret').mockImplementation(getSecret);

  expect(await requestProjects()).toBe('unauthorized');
});

test('aborts at sign-out a request that is pending from an earlier scope', async () => {
  const { server, account, sessionManager, requestProjects, waitForRequest } =
    await prepareSession();
  const releaseRequests = server.holdRequests(PROJECTS);
  const outcome = requestProjects('fabrikam');
  await waitForRequest(PROJECTS);

  await sessionManager.signOut(account);
  releaseRequests();

  expect(await outcome).toBe('aborted');
});

test('caches no response that an earlier scope handles after sign-out', async () => {
  const { services, account, sessionManager, session } = await prepareSession();
  const { listCache } = session.createScope('fabrikam');
  session.createScope('northwind');

  await sessionManager.signOut(account);
  await listCache.writeEntry({ key: 'listProjects', body: ['Fleet Tracker'], fetchedAt: 0 });

  expect(dumpStorage(services.device)).not.toContain(account.id);
});

test('stores no token from a refresh that finishes after sign-out', async () => {
  const { server, services, account, sessionManager, requestProjects, waitForRequest } =
    await prepareSession({ expiresInMs: 0 });
  const releaseRequests = server.holdRequests(TOKEN_ENDPOINT);
  const outcome = requestProjects();
  await waitForRequest(TOKEN_ENDPOINT);

  await sessionManager.signOut(account);
  releaseRequests();

  expect(await outcome).toBe('aborted');
  expect(dumpStorage(services.device)).not.toContain(account.id);
});

test('ignores the late refusal of a refresh token that a new sign-in has replaced', async () => {
  const { server, account, sessionManager, requestProjects, waitForRequest } = await prepareSession(
    { expiresInMs: 0 },
  );
  const releaseRequests = server.holdRequests({ ...REFUSED_REFRESH, count: 1 });
  const outcome = requestProjects();
  await waitForRequest(TOKEN_ENDPOINT);

  await sessionManager.signInWithOAuth(account);
  releaseRequests();

  expect(await outcome).toBe('success');
});

test('stores no draft that a screen saves after sign-out', async () => {
  const { account, deviceStore, sessionManager } = await prepareSession();
  const draft = { accountId: account.id, key: 'northwind/comment', value: 'Unsent' };

  await sessionManager.signOut(account);
  deviceStore.dispatch(draftsSlice.actions.setValue(draft));

  expect(deviceStore.getState().drafts).toEqual({});
});

test('keeps an account listed until its secret has been deleted', async () => {
  const { services, account, deviceStore, sessionManager } = await prepareSession();
  jest.spyOn(services.secureStorage, 'deleteSecret').mockRejectedValueOnce(new Error('Locked.'));

  await expect(sessionManager.signOut(account)).rejects.toThrow('Locked.');
  expect(deviceStore.getState().accounts.accounts).toHaveLength(1);

  await sessionManager.signOut(account);
  expect(services.device.secrets.has(account.tokenRef)).toBe(false);
});

test('keeps tokens out of key-value storage, Redux state, diagnostics and errors', async () => {
  const { server, services, deviceStore, sessionManager, session } = await prepareSession();
  deviceStore.dispatch(setDiagnosticsEnabled(true));
  await sessionManager.signInWithPat(DEFAULT_LOGIN);
  await sessionManager.signInWithOAuth();
  server.addOverride({ pathPattern: '/_apis/', status: 500 });

  const client = session.getClient('fabrikam');
  const error = await client.getAuthenticatedUser().catch(failure => failure);

  const exposedValues = [[...services.device.storedItems], deviceStore.getState(), error];
  const exposedText = inspect(exposedValues, { depth: null, maxStringLength: null });
  expect(exposedText).toContain('/_apis/connectionData');
  expect(exposedText).not.toMatch(/dev-(token|access|refresh)|Basic |Bearer /);
});
