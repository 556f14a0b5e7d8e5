import { screen } from '@testing-library/react-native';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';
import { dumpStorage, submitTokenForm } from '../support/accounts';
import { launchApp, prepareApp, pressButton, pressControl } from '../support/app';

const NO_ORGANIZATIONS = { pathPattern: '/_apis/accounts', body: { count: 0, value: [] } };

async function openTokenForm() {
  const app = await launchApp({ isSignedIn: false });
  await pressButton('Use personal access token');
  return app;
}

async function openTokenFormFromSettings() {
  const app = await launchApp();
  await pressButton('Settings');
  await pressButton('Add account');
  await pressButton('Use personal access token');
  return app;
}

test('signs in with a pasted link and a token with a line break', async () => {
  await openTokenForm();

  await submitTokenForm({
    organization: ' https://dev.azure.com/Northwind/Storefront/_boards ',
    token: ' dev-token\r\n',
  });

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
});

test('marks empty fields without sending a request', async () => {
  const { server } = await openTokenForm();

  await pressButton('Sign in');

  expect(await screen.findByText(/Enter your organization's name/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your token.')).toBeOnTheScreen();
  expect(server.getRequests()).toEqual([]);
});

test('names an organization that does not exist', async () => {
  await openTokenForm();

  await submitTokenForm({ organization: 'nortwind', token: 'dev-token' });

  expect(await screen.findByText('There is no organization named nortwind.')).toBeOnTheScreen();
});

test('treats a 203 sign-in page as an invalid token', async () => {
  const { server } = await openTokenForm();
  server.addOverride({ status: 203, body: '<html><title>Sign in</title></html>' });

  await submitTokenForm(DEFAULT_LOGIN);

  expect(await screen.findByText('Token invalid or expired')).toBeOnTheScreen();
});

test('stores nothing when a public organization answers a bad token anonymously', async () => {
  const { device } = await openTokenForm();
  const initialStorage = dumpStorage(device);

  await submitTokenForm({ organization: 'fabrikam', token: 'revoked-token' });

  await screen.findByText('Token invalid or expired');
  expect(dumpStorage(device)).toBe(initialStorage);
});

test('names the scope of a token that cannot list projects', async () => {
  const { server } = await openTokenForm();
  server.addOverride({ pathPattern: '/_apis/projects', status: 401 });

  await submitTokenForm(DEFAULT_LOGIN);

  expect(await screen.findByText(/token with the Project and Team \(Read\)/)).toBeOnTheScreen();
});

test('reveals the token on request', async () => {
  await openTokenForm();
  expect(screen.getByLabelText('Personal access token')).toHaveProp('secureTextEntry', true);

  await pressButton('Show token');

  expect(screen.getByLabelText('Personal access token')).toHaveProp('secureTextEntry', false);
});

test('links to the token page of the typed organization', async () => {
  const { device, user } = await openTokenForm();
  await user.paste(screen.getByLabelText('Organization'), 'Northwind');

  await pressControl('link', 'Create a token');

  expect(device.openedUrls).toEqual(['https://dev.azure.com/northwind/_usersSettings/tokens']);
});

test('keeps the active account when adding another one fails', async () => {
  const { relaunch } = await openTokenFormFromSettings();
  await submitTokenForm({ organization: 'northwind', token: 'revoked-token' });
  await screen.findByText('Token invalid or expired');

  relaunch();

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
});

test('lists an account once after it signs in a second time', async () => {
  await openTokenFormFromSettings();

  await submitTokenForm(DEFAULT_LOGIN);

  await pressButton('Settings');
  expect(screen.getAllByRole('radio', { name: 'Maya Okafor, northwind' })).toHaveLength(1);
});

test('opens an organization of another tenant after account sign-in', async () => {
  await launchApp({ isSignedIn: false });

  await pressButton('Sign in with account');
  await pressControl('radio', 'fabrikam');

  expect(await screen.findByText('Fleet Tracker')).toBeOnTheScreen();
});

test('opens an organization by name for an account that lists none', async () => {
  const { server, user } = await launchApp({ isSignedIn: false });
  server.addOverride(NO_ORGANIZATIONS);
  await pressButton('Sign in with account');
  await screen.findByText('This account has no organizations.');

  await pressButton('Open by name');
  await user.paste(await screen.findByLabelText('Organization'), 'fabrikam.visualstudio.com');
  await pressButton('Open');

  expect(await screen.findByText('Fleet Tracker')).toBeOnTheScreen();
});

test('shows no error when the user cancels account sign-in', async () => {
  const { services } = await launchApp({ isSignedIn: false });
  jest.spyOn(services.oauthClient, 'authorize').mockResolvedValue(null);

  await pressButton('Sign in with account');

  await screen.findByRole('button', { name: 'Sign in with account', disabled: false });
  expect(screen.queryByText("Sign-in didn't finish")).not.toBeOnTheScreen();
});

test('offers the token route in a build with no client id', async () => {
  const { services, launch } = await prepareApp({ isSignedIn: false });
  services.oauthClient.isConfigured = false;
  launch();

  await pressButton('Sign in with account');

  expect(await screen.findByText("Account sign-in isn't set up in this build")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use personal access token' })).toBeEnabled();
});
