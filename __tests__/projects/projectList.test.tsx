import { screen } from '@testing-library/react-native';
import { generateProjects } from '../../dev/server/core/organizations';
import { launchApp, prepareApp, pressButton } from '../support/app';

test('filters projects by name, ignoring case and spaces', async () => {
  const { user } = await launchApp();
  await screen.findByText('Storefront');

  await user.paste(screen.getByRole('searchbox'), '  PAYMENTS ');

  expect(screen.getByText('Payments Platform')).toBeOnTheScreen();
  expect(screen.queryByText('Storefront')).not.toBeOnTheScreen();
});

test('finds a project on the second response page', async () => {
  const { server, launch, user } = await prepareApp();
  generateProjects(server.getOrganizations()[0], 1200);
  launch();

  await user.paste(await screen.findByRole('searchbox'), 'site 1200');

  expect(await screen.findByText('Tenant Site 1200')).toBeOnTheScreen();
});

test('opens a project on its five tabs', async () => {
  await launchApp();

  await pressButton('Storefront');

  for (const name of ['Work', 'Boards', 'Pipelines', 'Repos', 'Pull Requests']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});
