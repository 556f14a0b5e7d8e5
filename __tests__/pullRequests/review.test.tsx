import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/app';
import {
  openChangedFile,
  openPullRequest,
  PULL_REQUEST_IDS,
  pushCommit,
  refreshOverview,
  sendComment,
} from '../support/pullRequests';

const THREAD_CREATION = { method: 'POST', pathPattern: '/threads\\?' };
const DELETED_LINE = '  const canPay = !isPaying && Boolean(token);';

function pressLine(text) {
  return pressButton(new RegExp(`: ${text}`));
}

test('anchors a comment on a deleted line to the left side', async () => {
  const { pullRequest, waitForRequest } = await openPullRequest(PULL_REQUEST_IDS.inReview);
  const filePath = '/src/checkout/PaymentStep.tsx';
  const oldFile = pullRequest.iterations[0].mergeBase.tree.get(filePath);
  const line = oldFile.content.toString().split('\n').indexOf(DELETED_LINE) + 1;
  await openChangedFile('PaymentStep.tsx');

  await pressLine('const canPay = !isPaying && Boolean');
  await sendComment('Is a token still needed here?');

  const { body } = await waitForRequest(THREAD_CREATION);
  expect(body.threadContext).toEqual({
    filePath,
    leftFileStart: { line, offset: 1 },
    leftFileEnd: { line, offset: DELETED_LINE.length + 1 },
  });
  expect(body.pullRequestThreadContext.iterationContext).toEqual({
    firstComparingIteration: 2,
    secondComparingIteration: 2,
  });
});

test('lists only the files that changed since the last vote', async () => {
  await openPullRequest(PULL_REQUEST_IDS.inReview);

  await pressButton('Review');

  await screen.findByText('0 of 2 viewed');
  expect(screen.getByText('giftCards.ts')).toBeOnTheScreen();
  expect(screen.queryByText('totals.ts')).not.toBeOnTheScreen();
});

test('anchors a comment on the changes since the last vote to both iterations', async () => {
  const { waitForRequest } = await openPullRequest(PULL_REQUEST_IDS.inReview);
  await pressButton('Review');
  await pressButton('giftCards.ts');

  await pressLine('return input.replace');
  await sendComment('Thanks!');

  const { body } = await waitForRequest(THREAD_CREATION);
  expect(body.threadContext).toHaveProperty('rightFileStart');
  expect(body.pullRequestThreadContext.iterationContext).toEqual({
    firstComparingIteration: 1,
    secondComparingIteration: 2,
  });
});

test('clears the viewed mark only on the file that a push changed', async () => {
  const { pullRequest } = await openPullRequest(PULL_REQUEST_IDS.ready);
  await pressControl('tab', 'Files');
  await pressControl('checkbox', /FacetList/);
  await pressControl('checkbox', /useSearch/);
  await pressControl('tab', 'Overview');

  pushCommit(pullRequest, '/src/search/useSearch.ts');
  refreshOverview();
  await pressButton('Review');

  expect(await screen.findByRole('checkbox', { name: /useSearch/ })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: /FacetList/ })).toBeChecked();
});

test('moves a thread with its line when a push inserts a line above it', async () => {
  const { pullRequest } = await openPullRequest(PULL_REQUEST_IDS.failedBuild);
  const { filePath, span } = pullRequest.threads.find(thread => thread.span);
  pushCommit(pullRequest, filePath);
  refreshOverview();
  await pressButton('Review');

  await pressControl('tab', 'Discussion');

  expect(await screen.findByText(`Line ${span.start.line + 1}`)).toBeOnTheScreen();
});

test('mounts fewer than 150 rows for 2,000 changed files', async () => {
  await openPullRequest(PULL_REQUEST_IDS.large, { dataset: 'large' });

  await pressControl('tab', 'Files');

  await screen.findByText('0 of 2,000 viewed');
  expect((await screen.findAllByTestId('file-change-row')).length).toBeLessThan(150);
});

test('replies to a thread in the diff', async () => {
  await openPullRequest(PULL_REQUEST_IDS.inReview);
  await openChangedFile('GiftCardField.tsx');

  await pressButton('Reply');
  await sendComment('Agreed, this needs a message.');

  expect(await screen.findByText('Agreed, this needs a message.')).toBeOnTheScreen();
});

test('collapses a thread when it is resolved', async () => {
  await openPullRequest(PULL_REQUEST_IDS.inReview);
  await openChangedFile('GiftCardField.tsx');

  await pressButton('Resolve');

  await screen.findByText('Resolved');
  expect(screen.queryByText(/If the card is expired/)).not.toBeOnTheScreen();
});

test('reopens a resolved thread', async () => {
  const { pullRequest } = await openPullRequest(PULL_REQUEST_IDS.inReview);
  const thread = pullRequest.threads.find(({ filePath }) => filePath === '/src/cart/totals.ts');
  await openChangedFile('totals.ts');

  await pressButton(/2 comments/);
  await pressButton('Reopen');

  await waitFor(() => expect(thread.status).toBe('active'));
});

test("edits the user's own comment", async () => {
  const { user } = await openPullRequest(PULL_REQUEST_IDS.inReview);
  await openChangedFile('giftCards.ts');

  await pressButton('Comment actions');
  await pressButton('Edit comment');
  await user.paste(await screen.findByDisplayValue(/Cards are printed/), 'Strip the dashes.');
  await pressButton('Save');

  expect(await screen.findByText('Strip the dashes.')).toBeOnTheScreen();
});

test("deletes the user's own comment and keeps its replies", async () => {
  await openPullRequest(PULL_REQUEST_IDS.inReview);
  await openChangedFile('giftCards.ts');

  await pressButton('Comment actions');
  await pressButton('Delete comment');
  await pressButton('Delete');

  await screen.findByText('This comment was deleted.');
  expect(screen.getByText(/Good catch/)).toBeOnTheScreen();
});

test('adds a comment to the discussion', async () => {
  await openPullRequest(PULL_REQUEST_IDS.draft);
  await pressControl('tab', 'Discussion');

  await sendComment('Does the warehouse need the address too?');

  expect(await screen.findByText('Does the warehouse need the address too?')).toBeOnTheScreen();
});

test('keeps an unsent line comment across a relaunch', async () => {
  const { user, relaunch } = await openPullRequest(PULL_REQUEST_IDS.draft);
  await openChangedFile('OrderPlaced.cs');
  await pressLine('public sealed record');
  await user.paste(await screen.findByLabelText('Comment'), 'Add the currency');

  relaunch();
  await openChangedFile('OrderPlaced.cs');
  await pressLine('public sealed record');

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Add the currency');
});
