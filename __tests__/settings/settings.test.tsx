import { screen, waitFor } from '@testing-library/react-native';
import { darkColors } from '../../src/shared/theme';
import { dumpStorage, prepareAppWithTwoAccounts, switchToSecondAccount } from '../support/accounts';
import { launchApp, prepareApp, pressButton, pressControl } from '../support/app';
import { storeSlice } from '../support/storedAccounts';

async function openSettings() {
  const app = await launchApp();
  await screen.findByText('Storefront');
  await pressButton('Settings');
  return app;
}

async function openRequestLog() {
  const app = await openSettings();
  await pressControl('switch', 'Record requests');
  app.relaunch();
  await pressButton('Settings');
  await pressButton('Request log');
  await screen.findByText('/_apis/projects');
  return app;
}

test('keeps the chosen theme after a relaunch', async () => {
  const { relaunch } = await openSettings();

  await pressControl('radio', 'Dark');
  relaunch();

  expect(await screen.findByText('Storefront')).toHaveStyle({ color: darkColors.text });
});

test('changes the language at once', async () => {
  await openSettings();

  await pressButton('App language');
  await pressControl('radio', '简体中文');

  expect(await screen.findByRole('heading', { name: '外观' })).toBeOnTheScreen();
});

test('records no requests by default', async () => {
  const { device } = await openSettings();

  expect(screen.getByRole('switch', { name: 'Record requests' })).not.toBeChecked();
  expect(device.storedItems.has('device/diagnostics')).toBe(false);
});

test('shares the request log without names or tokens', async () => {
  const { device } = await openRequestLog();

  await pressButton('Share');

  expect(device.sharedTexts[0]).toMatch(/GET devOps\/_apis\/projects 200 \d+ms/);
  expect(device.sharedTexts[0]).not.toMatch(/northwind|storefront|maya|dev-token/i);
});

test('clears the request log', async () => {
  const { device, launch } = await prepareApp();
  storeSlice(device, 'diagnostics', { isEnabled: true, entries: [] });
  launch();
  await screen.findByText('Storefront');
  await pressButton('Settings');
  await pressControl('switch', 'Record requests');
  await pressButton('Request log');

  await pressButton('Clear log');
  await pressButton('Clear');

  expect(await screen.findByText('No requests recorded')).toBeOnTheScreen();
});

test('shows the size of the cache', async () => {
  await openSettings();

  expect(await screen.findByText(/^\d+ KB$/)).toBeOnTheScreen();
});

test('clears the cache of an inactive account, and keeps it signed in', async () => {
  const { device, firstAccount, launch } = await prepareAppWithTwoAccounts();
  launch();
  await waitFor(() => expect(dumpStorage(device)).toContain('Storefront'));
  await switchToSecondAccount();
  await pressButton('Settings');

  await pressButton('Clear cache');
  await pressButton('Clear');

  await screen.findByText('Cache cleared');
  expect(dumpStorage(device)).not.toContain('Storefront');
  expect(device.secrets.has(firstAccount.tokenRef)).toBe(true);
});

test('reloads the open lists after the cache is cleared', async () => {
  const { server } = await openSettings();
  const projects = [{ id: '1', name: 'Reloaded Project' }];
  server.addOverride({ pathPattern: '/_apis/projects\\?', body: { value: projects } });

  await pressButton('Clear cache');
  await pressButton('Clear');

  const options = { includeHiddenElements: true };
  expect(await screen.findByText('Reloaded Project', options)).toBeOnTheScreen();
});

test('says so when a setting cannot be saved', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk is full.'));

  await pressControl('radio', 'Dark');

  expect(await screen.findByText("Pipit can't save to this phone")).toBeOnTheScreen();
});

test('shows the version and the non-affiliation notice', async () => {
  const { services } = await openSettings();

  expect(screen.getByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
  expect(screen.getByText(/not an official Microsoft product/)).toBeOnTheScreen();
});
