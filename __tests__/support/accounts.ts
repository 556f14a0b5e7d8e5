import { screen, userEvent } from '@testing-library/react-native';
import { DEFAULT_LOGIN, TEST_LOGINS } from '../../dev/server/testLogins';
import { prepareApp, pressButton } from './app';
import { storePatAccount } from './storedAccounts';

export const FABRIKAM_LOGIN = TEST_LOGINS.find(({ organization }) => organization === 'fabrikam');
export const TOKEN_ENDPOINT = { pathPattern: '/oauth2/v2.0/token' };
export const REFUSED_REFRESH = { ...TOKEN_ENDPOINT, status: 400, body: { error: 'invalid_grant' } };

export function getPatAuthorization({ token } = DEFAULT_LOGIN) {
  return `Basic ${btoa(`:${token}`)}`;
}

/** Prepares the app with two PAT accounts: northwind, which is active, and fabrikam. */
export async function prepareAppWithTwoAccounts() {
  const app = await prepareApp({ isSignedIn: false });
  const secondAccount = storePatAccount(app.services, FABRIKAM_LOGIN);
  const firstAccount = storePatAccount(app.services, DEFAULT_LOGIN);
  return { ...app, firstAccount, secondAccount };
}

/** Uses the header of the root screen, even when other screens cover it. */
export async function switchOrganization(organization, displayName = 'Maya Okafor') {
  const findControl = label => screen.findByLabelText(label, { includeHiddenElements: true });

  await userEvent.press(await findControl('Switch organization'));
  await userEvent.press(await findControl(`${organization}, ${displayName}`));
}

/** Switches to the fabrikam account of `prepareAppWithTwoAccounts`, and waits for its projects. */
export async function switchToSecondAccount() {
  await switchOrganization('fabrikam');
  await screen.findByText('Fleet Tracker');
}

export async function submitTokenForm({ organization, token }) {
  await userEvent.paste(await screen.findByLabelText('Organization'), organization);
  await userEvent.paste(screen.getByLabelText('Personal access token'), token);
  await pressButton('Sign in');
}

/** Starts on Settings. `accountName` is the display name and the organization. */
export async function signOutAccount(accountName = 'Maya Okafor, northwind') {
  await pressButton(`Sign out ${accountName}`);
  await pressButton('Sign out');
}

/** Returns every key and value of the device's key-value and secure storage as one string. */
export function dumpStorage({ storedItems, secrets }) {
  return JSON.stringify([...storedItems, ...secrets]);
}
