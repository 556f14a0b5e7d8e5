import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import { dragCard, getColumn, getServerWorkItem, NEW_CARD } from '../support/boards';
import { completePullRequest } from '../support/pullRequests';
import { CREATE_REQUEST, UPDATE_REQUEST } from '../support/workItems';
import {
  FAILED_RUN_PATH,
  pressLabel,
  pressTexts,
  PULL_REQUEST_PATH,
  TASK_PATH,
  waitForTextRemoval,
} from './screenActions';

export const TYPED_TEXT = 'Check the totals';

async function fillField(label) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), TYPED_TEXT);
}

async function fillEditorTitle() {
  // The last field to load.
  await screen.findByLabelText('Tags');
  await fillField('Title');
}

function expectTypedText() {
  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
}

export const WORK_ITEM_COMMENT = {
  name: 'a work item comment',
  webPath: TASK_PATH,
  request: { method: 'POST', pathPattern: '/comments' },
  prepareForm: () => fillField('Comment'),
  submitForm: () => pressTexts('Send'),
  expectUnchanged: expectTypedText,
  waitForSuccess: () => screen.findByText(TYPED_TEXT),
  recordKind: 'workItemComments',
};

const ATTACHMENT = {
  name: 'an attachment',
  webPath: TASK_PATH,
  request: { method: 'POST', pathPattern: '/attachments' },
  prepareForm({ device }) {
    device.pickedFile = new File(['photo bytes'], 'photo.jpg');
  },
  submitForm: () =>
    screen.queryByText('Retry') ? pressTexts('Retry') : pressTexts('Add attachment', 'Files'),
  expectUnchanged: () => expect(screen.getByText('photo.jpg')).toBeOnTheScreen(),
  waitForSuccess: () => screen.findByText('Add attachment'),
  recordKind: 'attachments',
};

/** One write for each component that shows a failed save. */
export const REPRESENTATIVE_WRITES = [
  WORK_ITEM_COMMENT,
  ATTACHMENT,
  {
    name: 'an edit of a work item',
    webPath: TASK_PATH,
    request: UPDATE_REQUEST,
    prepareForm: () => pressLabel('Edit').then(fillEditorTitle),
    submitForm: () => pressTexts('Save'),
    expectUnchanged: expectTypedText,
    waitForSuccess: () => screen.findByText(TYPED_TEXT),
  },
  {
    name: 'an approval',
    tab: 'pipelines',
    request: { method: 'PATCH', pathPattern: '/approvals' },
    prepareForm: () =>
      pressLabel('Approval for Deploy storefront').then(() => fillField('Comment')),
    submitForm: () => pressTexts('Approve'),
    expectUnchanged: expectTypedText,
    waitForSuccess: () => screen.findByText(/approved/i),
  },
  {
    name: 'a state change',
    webPath: TASK_PATH,
    request: UPDATE_REQUEST,
    submitForm: () => pressLabel('State: New').then(() => pressTexts('Closed')),
    expectUnchanged: () => waitForTextRemoval('Closed'),
    waitForSuccess: ({ server }) => waitForServerState(server, 116, 'Closed'),
  },
];

/** The writes that add a record, which a second request would duplicate. */
export const CREATING_WRITES = [
  WORK_ITEM_COMMENT,
  { ...ATTACHMENT, name: "an attachment's link", request: UPDATE_REQUEST },
  {
    name: 'a new work item',
    webPath: TASK_PATH,
    request: CREATE_REQUEST,
    prepareForm: () => pressTexts('Add link', 'New child item').then(fillEditorTitle),
    submitForm: () => pressTexts('Save'),
    waitForSuccess: () => screen.findByText(TYPED_TEXT),
    recordKind: 'workItems',
  },
  {
    name: 'a link',
    webPath: TASK_PATH,
    request: UPDATE_REQUEST,
    async prepareForm() {
      await pressTexts('Add link', 'Link a related item');
      fireEvent.changeText(await screen.findByLabelText('Search'), '#138');
    },
    submitForm: () => pressTexts('Share a wish list by link'),
    waitForSuccess: () => screen.findByText('Linked to #138'),
    recordKind: 'relatedLinks',
  },
  {
    name: 'a new run',
    tab: 'pipelines',
    request: { method: 'POST', pathPattern: '/builds' },
    prepareForm: () => pressTexts('Component gallery', 'Run pipeline'),
    submitForm: () => pressButton('Start run'),
    waitForSuccess: () => screen.findByText('Cancel run'),
    recordKind: 'runs',
  },
  {
    name: 'a rerun',
    webPath: FAILED_RUN_PATH,
    request: { method: 'POST', pathPattern: '/builds' },
    submitForm: () => pressTexts('Rerun', 'Start new run'),
    waitForSuccess: () => screen.findByText('Cancel run'),
    recordKind: 'runs',
  },
  {
    name: 'a new pull request',
    tab: 'pullRequests',
    request: { method: 'POST', pathPattern: '/pullrequests' },
    async prepareForm() {
      await pressLabel('New pull request');
      await pressLabel('Repository');
      await pressTexts('storefront-web');
      await pressLabel('Source branch');
      await pressTexts('feature/wishlist-sharing');
    },
    submitForm: () => pressTexts('Create'),
    waitForSuccess: () => screen.findByText('Overview'),
    recordKind: 'pullRequests',
  },
  ...[
    ['a pull request comment', '/_git/storefront-api/pullrequest/39', ['Discussion']],
    ['a reply', PULL_REQUEST_PATH, ['Files', 'GiftCardField.tsx', 'Reply']],
    ['a line comment', PULL_REQUEST_PATH, ['Files', 'totals.ts', /giftCard/]],
  ].map(([name, webPath, texts]) => ({
    name,
    webPath,
    request: { method: 'POST', pathPattern: '/threads' },
    prepareForm: () => pressTexts(...texts).then(() => fillField('Comment')),
    submitForm: () => pressTexts('Send'),
    waitForSuccess: waitForEmptyField,
    recordKind: 'pullRequestComments',
  })),
];

export const OTHER_WRITES = [
  {
    name: 'a card move',
    tab: 'boards',
    request: UPDATE_REQUEST,
    prepareForm: () => screen.findByText(NEW_CARD.title),
    submitForm: () => dragCard(NEW_CARD.id, 1),
    expectUnchanged: () => getColumn('New').findByText(NEW_CARD.title),
    waitForSuccess: ({ server }) => waitForServerState(server, NEW_CARD.id, 'Active'),
  },
  {
    name: 'the deletion of a work item',
    webPath: TASK_PATH,
    request: { method: 'DELETE' },
    async prepareForm() {
      await pressLabel('More actions');
      await pressTexts('Delete');
      await screen.findByText(/recycle bin/);
    },
    submitForm: () => pressTexts('Delete'),
    waitForSuccess: () => screen.findByText('Task 116 deleted'),
  },
  {
    name: 'the cancellation of a run',
    webPath: '/_build/results?buildId=2156',
    request: { method: 'PATCH' },
    submitForm: () => pressTexts('Cancel run', 'Cancel this run'),
    waitForSuccess: () => screen.findByText('Rerun'),
  },
  {
    name: 'a retry of failed jobs',
    webPath: FAILED_RUN_PATH,
    request: { method: 'PATCH' },
    submitForm: () => pressTexts('Retry failed jobs', 'Retry jobs'),
    waitForSuccess: () => screen.findByText('Cancel run'),
  },
  {
    name: 'a vote',
    webPath: PULL_REQUEST_PATH,
    request: { method: 'PUT' },
    submitForm: () => pressTexts('Vote', 'Reject'),
    waitForSuccess: () => screen.findAllByText(/Rejected/),
  },
  {
    name: 'the completion of a pull request',
    webPath: '/_git/storefront-web/pullrequest/43',
    request: { method: 'PATCH' },
    submitForm: completePullRequest,
    waitForSuccess: () => screen.findAllByText('Completed'),
  },
];

export function waitForEmptyField() {
  return waitFor(() => expect(screen.queryAllByDisplayValue(TYPED_TEXT).length).toBe(0));
}

function waitForServerState(server, workItemId, expectedState) {
  const item = getServerWorkItem(server, workItemId);
  return waitFor(() => expect(item.fields['System.State']).toBe(expectedState));
}
