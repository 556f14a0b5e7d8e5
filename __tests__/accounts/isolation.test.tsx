import { screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';
import {
  dumpStorage,
  getPatAuthorization,
  prepareAppWithTwoAccounts,
  REFUSED_REFRESH,
  signOutAccount,
  submitTokenForm,
  switchOrganization,
  switchToSecondAccount,
  TOKEN_ENDPOINT,
} from '../support/accounts';
import { prepareApp, pressButton } from '../support/app';
import { storeOAuthAccount, storePatAccount, storeSlice } from '../support/storedAccounts';

const NORTHWIND_PROJECTS = { pathPattern: '/northwind/_apis/projects\\?' };

test('shows and caches nothing of a response that arrives after a switch', async () => {
  const { server, device, launch, waitForRequest } = await prepareAppWithTwoAccounts();
  storeSlice(device, 'diagnostics', { isEnabled: true, entries: [] });
  // The distinct status tells this response from the others in the diagnostics log.
  const lateResponse = { status: 202, body: { value: [{ id: '1', name: 'Late Project' }] } };
  const releaseRequests = server.holdRequests({ ...NORTHWIND_PROJECTS, ...lateResponse });
  launch();
  await waitForRequest(NORTHWIND_PROJECTS);
  await switchToSecondAccount();

  releaseRequests();

  await waitFor(() =>
    expect(device.storedItems.get('device/diagnostics')).toMatch('"outcome":202'),
  );
  expect(screen.queryByText('Late Project')).not.toBeOnTheScreen();
  expect(dumpStorage(device)).not.toContain('Late Project');
});

test('retries a throttled request with its own token after a switch', async () => {
  const { server, launch, waitForRequest } = await prepareAppWithTwoAccounts();
  const throttledResponse = { status: 429, headers: { 'Retry-After': '0' } };
  const releaseRequests = server.holdRequests({ ...NORTHWIND_PROJECTS, ...throttledResponse });
  launch();
  await waitForRequest(NORTHWIND_PROJECTS);
  await switchToSecondAccount();

  releaseRequests();

  await waitFor(() => expect(server.getRequests(NORTHWIND_PROJECTS)).toHaveLength(2));
  const [, retry] = server.getRequests(NORTHWIND_PROJECTS);
  expect(retry.headers.authorization).toBe(getPatAuthorization(DEFAULT_LOGIN));
});

test('leaves nothing of an account on the device after sign-out', async () => {
  const { services, device, launch } = await prepareApp({ isSignedIn: false });
  const account = storePatAccount(services);
  storeSlice(device, 'drafts', { [account.id]: { 'northwind/comment': 'Unsent' } });
  storeSlice(device, 'preferences', { [account.id]: { 'northwind/filter': 'Bug' } });
  launch();
  await screen.findByText('Storefront');
  await pressButton('Settings');
  await waitFor(() => expect(services.fileSystem.filesByUri.size).toBeGreaterThan(0));

  await signOutAccount();

  await screen.findByRole('button', { name: 'Sign in with account' });
  expect(dumpStorage(device)).not.toMatch(/northwind|maya|dev-token/i);
  expect(services.fileSystem.filesByUri.size).toBe(0);
});

test('opens the remaining account after the active one signs out', async () => {
  const { launch } = await prepareAppWithTwoAccounts();
  launch();
  await pressButton('Settings');

  await signOutAccount();

  expect(await screen.findByText('Fleet Tracker')).toBeOnTheScreen();
});

test('allows sign-in after signing out while the service was unreachable', async () => {
  const { server, launch } = await prepareApp();
  server.addOverride({ dropConnection: 'beforeRoute' });
  launch();
  await screen.findByText(/can't reach Azure DevOps/);
  await pressButton('Settings');

  await signOutAccount();

  expect(await screen.findByRole('button', { name: 'Sign in with account' })).toBeEnabled();
});

test('stays in the active account when the refresh of an inactive one is refused', async () => {
  const { server, services, launch, waitForRequest } = await prepareAppWithTwoAccounts();
  storeOAuthAccount(services, { expiresInMs: 0 });
  server.addOverride(REFUSED_REFRESH);
  const releaseRequests = server.holdRequests(REFUSED_REFRESH);
  launch();
  await waitForRequest(TOKEN_ENDPOINT);
  await switchToSecondAccount();
  await pressButton('Settings');

  releaseRequests();

  await screen.findByText('Sign in again');
  expect(screen.getByRole('radio', { name: /^Daniel/ })).toHaveTextContent(/Sign in again/);
  expect(screen.getByRole('radio', { name: 'Maya Okafor, fabrikam' })).toBeChecked();
});

test('keeps the drafts of an account whose rejected token is replaced', async () => {
  const { services, device, launch } = await prepareApp({ isSignedIn: false });
  const account = storePatAccount(services, { ...DEFAULT_LOGIN, token: 'revoked-token' });
  storeSlice(device, 'drafts', { [account.id]: { 'northwind/comment': 'Unsent' } });
  launch();
  await screen.findByText('Enter a new token to continue. Your drafts are safe.');

  await submitTokenForm(DEFAULT_LOGIN);

  await screen.findByText('Storefront');
  expect(device.storedItems.get('device/drafts')).toContain('Unsent');
});

test('reaches another account from one whose token is rejected', async () => {
  const { device, firstAccount, launch } = await prepareAppWithTwoAccounts();
  device.secrets.set(firstAccount.tokenRef, 'revoked-token');
  launch();
  await screen.findByLabelText('Personal access token');
  expect(screen.getByText('Token invalid or expired')).toBeOnTheScreen();

  await switchOrganization('fabrikam');

  expect(await screen.findByText('Fleet Tracker')).toBeOnTheScreen();
});

test('accepts the stored token again after a temporary rejection', async () => {
  const { server, launch } = await prepareApp();
  const removeOverride = server.addOverride({ pathPattern: 'connectionData', status: 401 });
  launch();
  await screen.findByLabelText('Personal access token');
  removeOverride();

  await pressButton('Retry');

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
});

test('returns to the same organization after a refused refresh and a new sign-in', async () => {
  const { server, services, launch } = await prepareApp({ isSignedIn: false });
  storeOAuthAccount(services, { expiresInMs: 0 });
  const removeOverride = server.addOverride(REFUSED_REFRESH);
  launch();
  await screen.findByText('Sign in again. Your drafts are safe.');
  removeOverride();

  await pressButton('Sign in again');

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
});

test('goes offline instead of signing out when a refresh meets a network failure', async () => {
  const { server, services, launch } = await prepareApp({ isSignedIn: false });
  storeOAuthAccount(services, { expiresInMs: 0 });
  server.addOverride({ ...TOKEN_ENDPOINT, dropConnection: 'beforeRoute' });

  launch();

  expect(await screen.findByText(/can't reach Azure DevOps/)).toBeOnTheScreen();
  expect(screen.queryByText('Token invalid or expired')).not.toBeOnTheScreen();
});
