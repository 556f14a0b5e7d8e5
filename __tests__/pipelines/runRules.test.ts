import { mapRunApproval } from '../../src/features/pipelines/api/approvalResponses';
import { mapRun } from '../../src/features/pipelines/api/runResponse';
import { getAvailableActions } from '../../src/features/pipelines/model/run';
import {
  formatSourceBranch,
  parseSourceBranch,
} from '../../src/features/pipelines/model/sourceBranch';

const USER = { id: 'user' };
const GROUP = { id: 'group', isContainer: true };

function createStep(assignedApprover, overrides = {}) {
  return { status: 'pending', assignedApprover, permissions: 'view, update', ...overrides };
}

test.each([
  ['is assigned to the user', { steps: [createStep(USER)] }, true],
  ["is assigned to the user's group", { steps: [createStep(GROUP)] }, true],
  ['is assigned to another group', { steps: [createStep(GROUP, { permissions: 'view' })] }, false],
  ['is assigned to another person', { steps: [createStep({ id: 'other' })] }, false],
  ['blocks its requester', { steps: [createStep(GROUP)], blockedApprovers: [USER] }, false],
  [
    "has not reached the user's step",
    { steps: [createStep(USER, { status: 'uninitiated' })] },
    false,
  ],
  [
    'the user has already approved',
    { steps: [createStep(USER, { status: 'approved', actualApprover: USER }), createStep(GROUP)] },
    false,
  ],
])('decides whether an approval that %s waits for the user', (_description, response, expected) => {
  expect(mapRunApproval(response, 'Storefront', USER.id).isWaitingForUser).toBe(expected);
});

test.each([
  [{ status: 'notStarted' }, ['cancel']],
  [{ status: 'postponed' }, ['cancel']],
  [{ status: 'inProgress', result: 'failed' }, ['cancel']],
  [{ status: 'cancelling' }, []],
  [{ status: 'completed', result: 'succeeded' }, ['rerun']],
  [{ status: 'completed', result: 'canceled' }, ['rerun']],
  [{ status: 'completed', result: 'failed' }, ['rerun', 'retry']],
])('offers a run with %j the actions %j', (state, expected) => {
  const run = mapRun({ id: 1, project: {}, definition: {}, requestedFor: USER, ...state });

  expect(getAvailableActions(run)).toEqual(expected);
});

test.each([
  ['refs/heads/feature/cart', 'feature/cart'],
  ['refs/tags/v2', 'v2'],
  ['refs/pull/41/merge', '!41'],
])('shows the branch %s as %s', (sourceBranch, expected) => {
  expect(formatSourceBranch(sourceBranch)).toBe(expected);
});

test.each([
  [' feature/cart\n', 'refs/heads/feature/cart'],
  ['refs/heads/main', 'refs/heads/main'],
  ['!41', 'refs/pull/41/merge'],
  ['$/Shop/Main', '$/Shop/Main'],
])('reads the typed branch %j as %s', (text, expected) => {
  expect(parseSourceBranch(text)).toBe(expected);
});
