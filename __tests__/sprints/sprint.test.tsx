import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl } from '../support/app';
import { getServerWorkItem, openSprintList, selectOption } from '../support/boards';

const TOTAL_HOURS = 40.5;
const TASK = { id: 116, hours: 6 };

function findTotal(hours) {
  return screen.findByLabelText(`Remaining work: ${hours} h`);
}

async function openCurrentSprint(project) {
  const app = await openSprintList(project);
  await pressButton('Sprint 24');
  return app;
}

async function enterRemainingWork(user, text) {
  await pressButton(`Remaining work of #${TASK.id}: ${TASK.hours} h`);
  await user.paste(await screen.findByLabelText('Hours'), text);
}

test('lists the current sprint, then the upcoming ones, then the past ones', async () => {
  await openSprintList();

  const labels = screen.getAllByText(/^(Sprint \d+|Current|Upcoming|Past)$/);

  expect(labels.map(label => label.props.children).join(', ')).toBe(
    'Sprint 24, Current, Upcoming, Sprint 25, Sprint 26, Sprint 27, Past, Sprint 23, Sprint 22, Sprint 21',
  );
});

test('says so when a team with areas has no sprints', async () => {
  const { server } = await launchApp({ tab: 'boards' });
  server.addOverride({ pathPattern: '/teamsettings/iterations', body: { count: 0, value: [] } });

  await pressControl('tab', 'Sprints');

  expect(await screen.findByText('This team has no sprints.')).toBeOnTheScreen();
});

test('opens a sprint that has no dates and no items', async () => {
  await openSprintList();

  await pressButton('Sprint 27');

  expect(await screen.findByText('Nothing is planned for this sprint.')).toBeOnTheScreen();
});

test('the remaining total leaves out a parent that belongs to another sprint', async () => {
  const { server } = await launchApp({ tab: 'boards' });
  const parentId = getServerWorkItem(server, 144).fields['System.Parent'];
  getServerWorkItem(server, parentId).fields['Microsoft.VSTS.Scheduling.RemainingWork'] = 100;

  await pressControl('tab', 'Sprints');

  expect(await findTotal(TOTAL_HOURS)).toBeOnTheScreen();
});

test.each([
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['', 0],
])('counts the typed remaining work "%s" as %d hours', async (text, hours) => {
  const { user } = await openCurrentSprint();

  await enterRemainingWork(user, text);
  await pressButton('Save');

  expect(await findTotal(TOTAL_HOURS - TASK.hours + hours)).toBeOnTheScreen();
});

test('closing a task from its menu removes its hours from the total', async () => {
  await openCurrentSprint();

  await pressButton(`Actions for #${TASK.id}`);
  await selectOption('Change state', 'Closed');

  expect(await findTotal(TOTAL_HOURS - TASK.hours)).toBeOnTheScreen();
});

test('refuses negative remaining work', async () => {
  const { user } = await openCurrentSprint();

  await enterRemainingWork(user, '-2');

  expect(screen.getByText('Enter 0 or more hours, such as 1.5.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('moves an item to another sprint', async () => {
  const { server } = await openCurrentSprint();

  await pressButton(`Actions for #${TASK.id}`);
  await selectOption('Move to sprint', 'Sprint 25');

  await findTotal(TOTAL_HOURS - TASK.hours);
  expect(getServerWorkItem(server, TASK.id).fields['System.IterationPath']).toBe(
    'Storefront\\Sprint 25',
  );
});

test('the text alternative of the burndown runs from the first day to the current total', async () => {
  await openCurrentSprint();

  const chart = await screen.findByRole('img', { name: /^Burndown chart/ });

  expect(chart).toHaveAccessibleName(/Remaining on [^;]+: \d{2,3} hours; .*: 40.5 hours$/);
});

test('the burndown counts items where the team records no remaining work', async () => {
  await openCurrentSprint('Developer Docs');

  const chart = await screen.findByRole('img', { name: /^Burndown chart/ });

  expect(chart).toHaveAccessibleName(/: 2 items; .*: 1 item$/);
});

test('the items stay when the burndown fails, and Retry loads it', async () => {
  const { server } = await openSprintList();
  await findTotal(TOTAL_HOURS);
  server.addOverride({ pathPattern: '/wiql', status: 500, count: 1 });
  await pressButton('Sprint 24');

  await screen.findByText('Azure DevOps had a problem');
  expect(screen.getByText(`#${TASK.id}`)).toBeOnTheScreen();
  await pressButton('Retry');

  expect(await screen.findByRole('img', { name: /^Burndown chart/ })).toBeOnTheScreen();
});

test('the stand-up shows a change of remaining work under its assignee', async () => {
  const { user } = await openCurrentSprint();
  await pressButton('Remaining work of #118: 3 h');
  await user.paste(await screen.findByLabelText('Hours'), '1');
  await pressButton('Save');
  await findTotal(TOTAL_HOURS - 2);

  await pressControl('tab', 'Stand-up');

  expect(await screen.findByText('3 h to 1 h')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Lena Fischer' })).toBeOnTheScreen();
});
