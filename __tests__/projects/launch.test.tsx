import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openProjectTab } from '../support/app';

test('reopens the last project and tab before any response', async () => {
  const { server, relaunch } = await launchApp();
  await openProjectTab('Repos', 'Mobile Apps');
  server.holdRequests();

  relaunch();

  expect(await screen.findByRole('tab', { name: 'Repos' })).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Mobile Apps' })).toBeOnTheScreen();
});

test('shows the cached projects with their age when launched offline', async () => {
  const { goOffline, relaunch } = await launchApp();
  await screen.findByText('Storefront');
  goOffline();

  relaunch();

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
  expect(screen.getByText(/^as of /)).toBeOnTheScreen();
});

test('loads the list on reconnecting', async () => {
  const { goOffline, goOnline } = await launchApp();
  goOffline();
  await screen.findByText('Not available offline');

  goOnline();

  expect(await screen.findByText('Storefront')).toBeOnTheScreen();
});

test('clears the offline banner when an unreachable service answers again', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { server } = await launchApp();
  server.addOverride({ dropConnection: 'beforeRoute' });
  await screen.findByText(/can't reach Azure DevOps/);

  server.clearOverrides();
  jest.advanceTimersByTime(5000);

  await waitFor(() => expect(screen.queryByText(/can't reach/)).not.toBeOnTheScreen());
});
