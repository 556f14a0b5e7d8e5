import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, signIn, test } from '../support/fixtures';

const ORGANIZATION_LIST = { pathPattern: '/_apis/accounts' };

test('welcome', async ({ page, server }) => {
  await page.getByText('Sign in with account').waitFor();
  await captureContent(page, 'accounts/welcome-content');
  server.addOverride({ pathPattern: '/authorize', status: 500 });
  await clickButton(page, 'Sign in with account');
  await captureState(page, 'accounts/welcome-error');
  await goOffline(page, server);
  await captureState(page, 'accounts/welcome-offline');
});

test('welcome without an Entra registration', async ({ page }) => {
  await page.goto(`${page.url()}&noClientId`);
  await clickButton(page, 'Sign in with account');
  await captureState(page, 'accounts/welcome-no-registration');
});

test('token form', async ({ page, server }) => {
  await clickButton(page, 'Use personal access token');
  await captureContent(page, 'accounts/token-content');
  await page.getByLabel('Organization', { exact: true }).fill('northwind');
  await page.getByLabel('Personal access token', { exact: true }).fill('revoked-token');
  const releaseRequests = server.holdRequests();
  await clickButton(page, 'Sign in');
  await captureState(page, 'accounts/token-loading');
  releaseRequests();
  await page.getByText('Token invalid or expired').waitFor();
  await captureState(page, 'accounts/token-error');
  await goOffline(page, server);
  await captureState(page, 'accounts/token-offline');
});

test('organization picker', async ({ page, server }) => {
  const releaseRequests = server.holdRequests({ ...ORGANIZATION_LIST, status: 500 });
  await clickButton(page, 'Sign in with account');
  await page.getByText('Choose an organization').waitFor();
  await captureState(page, 'accounts/organizations-loading');
  releaseRequests();
  await captureState(page, 'accounts/organizations-error');
  server.addOverride({ ...ORGANIZATION_LIST, body: { count: 0, value: [] }, count: 1 });
  await clickButton(page, 'Retry');
  await captureState(page, 'accounts/organizations-empty');
  await clickButton(page, 'Open by name');
  await captureState(page, 'accounts/organization-name-content');
  await page.reload();
  await page.getByRole('radio', { name: 'fabrikam' }).waitFor();
  await captureContent(page, 'accounts/organizations-content');
  await goOffline(page, server);
  await captureState(page, 'accounts/organizations-offline');
});

test('switcher and rejected tokens', async ({ page, server }) => {
  await signIn(page, { organization: 'northwind', token: 'dev-token-priya' });
  await clickButton(page, 'Switch organization');
  await clickButton(page, 'Add account');
  await page.getByText('Sign in with account').waitFor();
  await captureContent(page, 'accounts/add-content');
  await clickButton(page, 'Sign in with account');
  await clickControl(page, 'radio', 'northwind');
  await clickButton(page, 'Switch organization');
  await captureContent(page, 'accounts/switcher-content');

  server.addOverride({ pathPattern: '/_apis/(connectionData|projects)', status: 401 });
  await clickControl(page, 'radio', 'fabrikam, Maya Okafor');
  await page.getByText('Your drafts are safe').waitFor();
  await captureContent(page, 'accounts/rejected-account-content');
  await clickButton(page, 'Switch organization');
  await captureState(page, 'accounts/switcher-error');
  await clickControl(page, 'radio', 'northwind, Priya Raman');
  await page.getByText('Enter a new token').waitFor();
  await captureContent(page, 'accounts/rejected-token-content');
});
