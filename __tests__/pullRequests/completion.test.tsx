import { screen } from '@testing-library/react-native';
import { toPullRequestResponse } from '../../dev/server/pullRequests/responses';
import { pressButton, pressControl } from '../support/app';
import {
  castVote,
  completePullRequest,
  getStoredReviewer,
  openPullRequest,
  pressMenuAction,
  PULL_REQUEST_IDS,
  pushCommit,
  refreshOverview,
} from '../support/pullRequests';

test('keeps a voter required who became required after the screen loaded', async () => {
  const { pullRequest } = await openPullRequest(PULL_REQUEST_IDS.failedBuild);
  getStoredReviewer(pullRequest).isRequired = true;

  await castVote('Reject');

  await screen.findByLabelText('Maya Okafor, Rejected, Required');
  expect(getStoredReviewer(pullRequest)).toMatchObject({ vote: -10, isRequired: true });
});

test('adds a reviewer', async () => {
  await openPullRequest(PULL_REQUEST_IDS.ready);

  await pressButton('Add reviewer');
  await pressControl('radio', 'Wei Zhang');

  expect(await screen.findByLabelText('Wei Zhang, No vote yet')).toBeOnTheScreen();
});

test('sends the reviewed commit with the chosen merge options', async () => {
  const { pullRequest, waitForRequest } = await openPullRequest(PULL_REQUEST_IDS.ready);

  await pressButton('Complete');
  await pressControl('radio', 'Squash');
  await pressControl('switch', 'Delete source branch');
  await pressButton('Complete merge');

  expect((await waitForRequest({ method: 'PATCH' })).body).toMatchObject({
    status: 'completed',
    lastMergeSourceCommit: { commitId: pullRequest.iterations.at(-1).source.id },
    completionOptions: { mergeStrategy: 'squash', deleteSourceBranch: false },
  });
});

test('merges nothing when the source moved after the screen loaded', async () => {
  const { pullRequest, server } = await openPullRequest(PULL_REQUEST_IDS.ready);
  pushCommit(pullRequest);

  await completePullRequest();

  await screen.findAllByText('Nothing was merged. Review them first.');
  expect(server.getRequests({ method: 'PATCH' })).toHaveLength(1);
  expect(pullRequest).toMatchObject({ status: 'active', queuedMerge: undefined });
});

test('refuses to merge a commit that only a refetch has seen', async () => {
  const { pullRequest } = await openPullRequest(PULL_REQUEST_IDS.ready);
  pushCommit(pullRequest);
  refreshOverview();
  await screen.findByText('New commits were pushed');

  await pressButton('Complete');

  expect(await screen.findByRole('button', { name: 'Complete merge' })).toBeDisabled();
});

test('sends the new commit once the user has chosen to review it', async () => {
  const { pullRequest, waitForRequest } = await openPullRequest(PULL_REQUEST_IDS.ready);
  const commit = pushCommit(pullRequest);
  refreshOverview();

  await pressButton('Review');
  await screen.findByText('README.md');
  await completePullRequest();

  const { body } = await waitForRequest({ method: 'PATCH' });
  expect(body.lastMergeSourceCommit).toEqual({ commitId: commit.id });
});

test('reports a merge that fails after the service accepted it', async () => {
  const { pullRequest, server } = await openPullRequest(PULL_REQUEST_IDS.ready);
  const failure = { mergeStatus: 'failure', mergeFailureMessage: 'An object is too large.' };
  const body = { ...toPullRequestResponse(pullRequest), ...failure };
  server.addOverride({ method: 'GET', pathPattern: 'pullrequests/\\d+\\?', body });

  await completePullRequest();

  await screen.findByText("The pull request wasn't merged");
  expect(screen.getByText('The merge failed')).toBeOnTheScreen();
});

test('names the policy that refuses a completion', async () => {
  await openPullRequest(PULL_REQUEST_IDS.failedBuild);

  await completePullRequest();

  expect(await screen.findByText(/The policy "Build" must pass/)).toBeOnTheScreen();
});

test('disables Complete while there are conflicts', async () => {
  await openPullRequest(PULL_REQUEST_IDS.conflicted);

  await screen.findByText('Merge conflicts');

  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
});

test('requeues a failed policy build', async () => {
  await openPullRequest(PULL_REQUEST_IDS.failedBuild);

  await pressButton('Requeue');

  expect(await screen.findByText('Running')).toBeOnTheScreen();
});

test('sets auto-complete', async () => {
  await openPullRequest(PULL_REQUEST_IDS.failedBuild);

  await pressMenuAction('Set auto-complete');
  await screen.findByRole('radio', { name: 'Squash' });
  await pressButton('Set auto-complete');

  expect(await screen.findByText('Maya Okafor set auto-complete')).toBeOnTheScreen();
});

test('cancels auto-complete with the zero GUID', async () => {
  const { waitForRequest } = await openPullRequest(PULL_REQUEST_IDS.autoComplete);

  await pressMenuAction('Cancel auto-complete');

  expect((await waitForRequest({ method: 'PATCH' })).body).toEqual({
    autoCompleteSetBy: { id: '00000000-0000-0000-0000-000000000000' },
  });
});

test('offers votes once a draft is published', async () => {
  await openPullRequest(PULL_REQUEST_IDS.draft);
  expect(screen.queryByRole('button', { name: 'Vote' })).not.toBeOnTheScreen();

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Vote' })).toBeEnabled();
});

test('abandons a pull request after confirmation', async () => {
  await openPullRequest(PULL_REQUEST_IDS.ready);

  await pressMenuAction('Abandon');
  await screen.findByText('Abandon !43?');
  await pressButton('Abandon');

  expect(await screen.findByText('Abandoned just now')).toBeOnTheScreen();
});

test('reactivates an abandoned pull request', async () => {
  await openPullRequest(PULL_REQUEST_IDS.abandoned);

  await pressButton('Reactivate');

  expect(await screen.findByRole('button', { name: 'Complete' })).toBeOnTheScreen();
});
