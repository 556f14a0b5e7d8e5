import { captureContent, captureState } from '../support/capture';
import { clickButton, clickControl, goOffline, signIn, test } from '../support/fixtures';

async function openSettings(page) {
  await signIn(page);
  await clickButton(page, 'Settings');
}

async function captureSheet(page, buttonName, name) {
  await clickButton(page, buttonName);
  await captureState(page, name);
  await clickButton(page, 'Close');
}

test('settings', async ({ page, server }) => {
  await signIn(page, { organization: 'northwind', token: 'dev-token-priya' });
  await clickButton(page, 'Settings');
  await clickButton(page, 'Add account');
  await clickButton(page, 'Sign in with account');
  await clickControl(page, 'radio', 'fabrikam');
  await page.getByText('Fleet Tracker').waitFor();
  await clickButton(page, 'Settings');
  await captureContent(page, 'settings/settings-content');
  await captureSheet(page, 'Sign out Priya Raman, northwind', 'settings/sign-out-content');
  await captureSheet(page, 'App language', 'settings/language-content');
  await captureSheet(page, 'Clear cache', 'settings/clear-cache-content');
  await goOffline(page, server);
  await captureState(page, 'settings/settings-offline');
  await clickButton(page, 'Licenses');
  await captureContent(page, 'settings/licenses-content');
});

test('settings in Chinese with a long name', async ({ page, server }) => {
  const authenticatedUser = {
    id: '5f0c7a52-6f0e-4c55-9d57-0f6f3f1b7c11',
    providerDisplayName: 'عبد الرحمن بن محمد الهاشمي 欧阳娜娜 (External Contractor)',
    properties: { Account: { $value: 'abdulrahman.alhashimi@contractors.northwind.example' } },
  };
  server.addOverride({ pathPattern: 'connectionData', body: { authenticatedUser } });
  await openSettings(page);
  await clickButton(page, 'App language');
  await clickControl(page, 'radio', '简体中文');
  await captureContent(page, 'settings/settings-chinese');
});

test('organization of a token account', async ({ page }) => {
  await openSettings(page);
  await clickButton(page, 'Working in');
  await captureState(page, 'settings/organization-content');
});

test('request log', async ({ page, server }) => {
  await openSettings(page);
  await clickControl(page, 'switch', 'Record requests');
  server.addOverride({ pathPattern: '/_apis/projects', status: 429, count: 1 });
  await page.reload();
  await clickButton(page, 'Settings');
  await clickButton(page, 'Request log');
  await captureContent(page, 'settings/request-log-content');
  await clickButton(page, 'Clear log');
  await captureState(page, 'settings/clear-log-content');
  await clickButton(page, 'Clear');
  await page.getByText('Clear the request log?').waitFor({ state: 'hidden' });
  await captureState(page, 'settings/request-log-empty');
});
