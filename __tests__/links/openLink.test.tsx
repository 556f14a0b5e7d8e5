import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_LOGIN } from '../../dev/server/testLogins';
import { getWorkItemStore } from '../../dev/server/workItems/store';
import { prepareAppWithTwoAccounts, submitTokenForm } from '../support/accounts';
import { launchApp, prepareApp, pressButton } from '../support/app';

const APP_LINK = 'pipit://dev.azure.com/northwind/Storefront/_git/storefront-web/pullrequest/41';
const FABRIKAM_LINK =
  'https://fabrikam.visualstudio.com/Fleet%20Tracker/_git/fleet-tracker/pullrequest/7';

async function pasteIntoSearch({ user }, text) {
  await user.paste(await screen.findByLabelText('Search projects'), text);
}

test('opens a pasted work item reference', async () => {
  await pasteIntoSearch(await launchApp(), '#102');

  expect(
    await screen.findByText('Cart total is one cent off with a percentage discount'),
  ).toBeOnTheScreen();
});

test('finds a pasted pull request reference in any project', async () => {
  await pasteIntoSearch(await launchApp(), '!46');

  expect(await screen.findByText('Refund part of a payment')).toBeOnTheScreen();
});

test('offers a typed reference instead of opening its first digits', async () => {
  const { user } = await launchApp();

  await user.type(await screen.findByLabelText('Search projects'), '#102');

  expect(screen.getByText('Open work item #102')).toBeOnTheScreen();
});

test('says so when a reference matches nothing', async () => {
  await pasteIntoSearch(await launchApp(), '#999999');

  expect(await screen.findByText("This doesn't exist, or you can't see it")).toBeOnTheScreen();
});

test("switches to the stored account of a link's organization", async () => {
  const app = await prepareAppWithTwoAccounts();
  app.launch();

  // The switch unmounts the field, so `user.paste` could not send its later events.
  fireEvent.changeText(await screen.findByLabelText('Search projects'), FABRIKAM_LINK);

  expect(await screen.findByText('Ignore positions older than ten minutes')).toBeOnTheScreen();
});

test('names the organization of a link that no account can open', async () => {
  await pasteIntoSearch(await launchApp(), FABRIKAM_LINK);

  expect(await screen.findByText("You're not signed in to fabrikam")).toBeOnTheScreen();
});

test('opens a pipit:// link that arrives while the app runs', async () => {
  const { services } = await launchApp();
  await screen.findByText('Storefront');

  act(() => services.urlHandler.emitValue(APP_LINK));

  expect(await screen.findByText('Accept gift cards at checkout')).toBeOnTheScreen();
});

test('opens the launch link after sign-in', async () => {
  const { services, launch } = await prepareApp({ isSignedIn: false });
  services.urlHandler.getLaunchUrl = async () => APP_LINK;
  launch();

  await pressButton('Use personal access token');
  await submitTokenForm(DEFAULT_LOGIN);

  expect(await screen.findByText('Accept gift cards at checkout')).toBeOnTheScreen();
});

test.each([
  ['https://example.com/guide', ['https://example.com/guide']],
  ['mailto:maya@northwind.example', ['mailto:maya@northwind.example']],
  ['tel:5550100', []],
])('passes %s from a description to the system as %j', async (url, expectedUrls) => {
  const app = await launchApp();
  const workItem = getWorkItemStore(app.server.getOrganizations()[0]).get(101);
  workItem.fields['System.Description'] = `<a href="${url}">the guide</a>`;
  await pasteIntoSearch(app, '#101');

  await app.user.press(await screen.findByText('the guide'));

  expect(app.device.openedUrls).toEqual(expectedUrls);
});
