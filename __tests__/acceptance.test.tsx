import { screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listRuns } from '../dev/server/pipelines/store';
import { DEFAULT_LOGIN } from '../dev/server/testLogins';
import { submitTokenForm } from './support/accounts';
import { launchApp, prepareApp, pressButton, pressControl } from './support/app';
import {
  dragCard,
  getColumn,
  getServerWorkItem,
  NEW_CARD,
  openBoard,
  pullToRefresh,
} from './support/boards';
import { advancePollInterval, prepareRun, waitForRunStatus } from './support/pipelines';
import {
  castVote,
  completePullRequest,
  getStoredPullRequest,
  getStoredReviewer,
  openPullRequestList,
  PULL_REQUEST_IDS,
} from './support/pullRequests';
import { storeOAuthAccount, storePatAccount } from './support/storedAccounts';
import {
  addComment,
  BUG,
  deleteListedWorkItem,
  openWorkItem,
  pickAttachment,
  STORY,
  TASK,
} from './support/workItemDetail';
import {
  CREATE_REQUEST,
  fillField,
  openWorkTab,
  saveAndWaitForDetail,
  selectOption,
} from './support/workItems';

describe('accounts', () => {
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
});

describe('creating a work item', () => {
  test('a created Task appears in the empty list with its new id', async () => {
    await openWorkTab({ dataset: 'empty' });
    await screen.findByText('Nothing matches these filters.');

    await pressButton('New work item');
    await selectOption('Type', 'Task');
    await fillField('Title', 'Fix login');
    await saveAndWaitForDetail();

    // The new item's detail screen covers the list.
    const row = await screen.findByLabelText('Fix login', { includeHiddenElements: true });
    expect(within(row).getByText('#101', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('an empty title shows an inline error and sends no request', async () => {
    const { server } = await openWorkTab({ dataset: 'empty' });
    await pressButton('New work item');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(server.getRequests(CREATE_REQUEST)).toEqual([]);
  });
});

describe('an existing work item', () => {
  async function relaunchOfflineOnCachedList() {
    const app = await openWorkTab();
    await screen.findByText(STORY.title);
    await waitFor(() => expect([...app.device.storedItems.values()].join()).toContain(STORY.title));
    app.goOffline();
    app.relaunch();
  }

  test('a comment and a photo show on Detail after a reload', async () => {
    const app = await openWorkItem(TASK);
    await addComment('Covered by the new suite');
    await pickAttachment(app, 'Photo library');
    await screen.findByRole('button', { name: 'photo.jpg' });

    app.relaunch();

    expect(await screen.findByText('Covered by the new suite')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'photo.jpg' })).toBeOnTheScreen();
  });

  test('a deleted item is removed from the list', async () => {
    await openWorkTab();

    await deleteListedWorkItem(STORY);

    expect(screen.getByText(BUG.title)).toBeOnTheScreen();
    expect(screen.queryByText(STORY.title)).not.toBeOnTheScreen();
  });

  test('offline, the cached list shows with a banner and its time', async () => {
    await relaunchOfflineOnCachedList();

    expect(await screen.findByText(STORY.title)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    expect(screen.getByText(/^as of /)).toBeOnTheScreen();
  });

  test('offline, Delete is disabled', async () => {
    await relaunchOfflineOnCachedList();

    await pressButton(STORY.title);
    await pressButton('More actions');

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toHaveTextContent(/You're offline/);
  });

  test('offline, Save is disabled', async () => {
    const { user, goOffline } = await openWorkItem(TASK);
    await pressButton('Edit');
    await user.paste(await screen.findByLabelText('Title'), 'Test partial payments');

    goOffline();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('boards', () => {
  test('a card dragged from New to Active stays in Active after a refresh', async () => {
    const { server } = await openBoard();
    expect(getColumn('New').getByText(NEW_CARD.title)).toBeOnTheScreen();

    await dragCard(NEW_CARD.id, 1);
    await waitFor(() =>
      expect(getServerWorkItem(server, NEW_CARD.id).fields['System.State']).toBe('Active'),
    );
    await pullToRefresh('New');

    expect(getColumn('Active').getByText(NEW_CARD.title)).toBeOnTheScreen();
    expect(getColumn('New').queryByText(NEW_CARD.title)).not.toBeOnTheScreen();
  });
});

describe('pipelines', () => {
  test('a run shows cancelling, then canceled, and Rerun creates a later run', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const { run, openFromList } = await prepareRun('running');
    await openFromList();
    await screen.findByText('Stages');

    await pressButton('Cancel run');
    await pressButton('Cancel this run');
    await waitForRunStatus('Cancelling');
    advancePollInterval();
    await waitForRunStatus('Canceled');
    await pressButton('Rerun');
    await pressButton('Start new run');

    await waitForRunStatus('Queued');
    const [newRun] = listRuns(run.definition.project);
    expect(screen.getByText(`#${newRun.buildNumber}`)).toBeOnTheScreen();
    expect(newRun.id).toBeGreaterThan(run.id);
    expect(newRun.sourceBranch).toBe(run.sourceBranch);
  });

  test('"Jump to error" scrolls a job log to its first error line', async () => {
    const { openFromList } = await prepareRun('failed');
    await openFromList();
    await pressButton('Full job log');
    const log = within(await screen.findByTestId('log'));
    expect(log.queryByText(/RoundsHalfCentUp: expected/)).not.toBeOnTheScreen();
    ScrollView.prototype.scrollTo.mockClear();

    await pressButton('Jump to error');

    expect(await log.findByText(/RoundsHalfCentUp: expected/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
  });
});

describe('pull requests', () => {
  test('approves and then completes a pull request', async () => {
    const { server } = await openPullRequestList();
    const pullRequest = getStoredPullRequest(server, PULL_REQUEST_IDS.inReview);
    await pressButton(pullRequest.title);

    await castVote('Approve');
    await screen.findByLabelText('Maya Okafor, Approved, Required');
    await completePullRequest();

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
    expect(getStoredReviewer(pullRequest).vote).toBe(10);
    expect(pullRequest.status).toBe('completed');
  });
});
