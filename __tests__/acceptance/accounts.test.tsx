import { screen } from '@testing-library/react-native';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';
import { submitTokenForm } from '../support/accounts';
import { launchApp, prepareApp, pressButton, pressControl } from '../support/app';
import { storeOAuthAccount, storePatAccount } from '../support/storedAccounts';

test('a valid organization and token open the projects of that organization', async () => {
  await launchApp({ isSignedIn: false });
  await pressButton('Use personal access token');

  await submitTokenForm(DEFAULT_LOGIN);

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
});

test('an invalid token shows its error and stays on sign-in', async () => {
  await launchApp({ isSignedIn: false });
  await pressButton('Use personal access token');

  await submitTokenForm({ organization: 'northwind', token: 'revoked-token' });

  expect(await screen.findByText('Token invalid or expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('Organization')).toHaveDisplayValue('northwind');
});

test('switching account and picking its second organization reloads projects', async () => {
  const { services, launch } = await prepareApp({ isSignedIn: false });
  storeOAuthAccount(services);
  storePatAccount(services);
  launch();

  await pressButton('Settings');
  await pressControl('radio', 'Daniel Reyes, northwind');
  await pressButton('Settings');
  await pressButton('Working in');
  await pressControl('radio', 'fabrikam');

  expect(await screen.findByText('Fleet Tracker')).toBeOnTheScreen();
  expect(screen.queryByText('Storefront')).not.toBeOnTheScreen();
});
