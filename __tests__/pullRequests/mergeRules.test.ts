import { mapPolicies } from '../../src/features/pullRequests/api/policyResponse';
import { canComplete, getMergeOutcome } from '../../src/features/pullRequests/model/completion';
import {
  blocksCompletion,
  getMergeChecks,
} from '../../src/features/pullRequests/model/mergeChecks';
import { canQueueBuild } from '../../src/features/pullRequests/model/policy';

const STRATEGY_TYPE = { id: 'fa4e907d-c16b-4a4c-9dfa-4916e5d171ab' };
const BUILD_TYPE = { id: '0609b952-1397-4640-95ec-e00a01b2c241', displayName: 'Build' };

function createPullRequest(overrides) {
  return {
    status: 'active',
    mergeStatus: 'succeeded',
    isDraft: false,
    reviewers: [],
    ...overrides,
  };
}

function getBlockerKinds(overrides, evaluations = [], unresolvedCount = 0) {
  return getMergeChecks(createPullRequest(overrides), evaluations, unresolvedCount)
    .filter(blocksCompletion)
    .map(({ kind }) => kind);
}

test.each([
  [{}, true],
  [{ status: 'abandoned' }, false],
  [{ status: 'completed' }, false],
  [{ mergeStatus: 'conflicts' }, false],
  [{ mergeStatus: 'queued' }, false],
  [{ isDraft: true }, false],
])('canComplete of %j is %s', (overrides, expected) => {
  expect(canComplete(createPullRequest(overrides))).toBe(expected);
});

test.each([
  [{ mergeStatus: 'queued' }, 'pending'],
  [{ mergeStatus: 'queued', mergeFailureMessage: 'An earlier failure' }, 'pending'],
  [{ mergeStatus: 'succeeded' }, 'pending'],
  [{ mergeStatus: 'succeeded', mergeFailureMessage: 'The target is locked' }, 'failed'],
  [{ mergeStatus: 'conflicts' }, 'failed'],
  [{ status: 'abandoned' }, 'failed'],
  [{ status: 'completed' }, 'merged'],
])('a requested merge with %j is %s', (overrides, expected) => {
  expect(getMergeOutcome(createPullRequest(overrides))).toBe(expected);
});

test.each([
  [{}, []],
  [{ isDraft: true, mergeStatus: 'conflicts' }, ['merge', 'draft']],
  [{ reviewers: [{ vote: 0, isRequired: true }] }, ['requiredReviewers']],
  [{ reviewers: [{ vote: -5, isRequired: true }] }, ['objections']],
  [{ reviewers: [{ vote: -10, isRequired: false }] }, []],
  [{ reviewers: [{ vote: 5, isRequired: true }] }, []],
])('without policies, %j is blocked by %j', (overrides, expectedKinds) => {
  expect(getBlockerKinds(overrides)).toEqual(expectedKinds);
});

test('unresolved threads do not block without a policy', () => {
  expect(getBlockerKinds({}, [], 2)).toEqual([]);
});

test('unresolved threads and their policy count as one blocker', () => {
  const policy = { kind: 'comments', status: 'failed', isBlocking: true };

  expect(getBlockerKinds({}, [policy], 2)).toEqual(['threads']);
});

test('a failed optional build does not block', () => {
  expect(getBlockerKinds({}, [{ kind: 'build', status: 'failed', isBlocking: false }])).toEqual([]);
});

test.each([
  [[], ['noFastForward', 'squash', 'rebase', 'rebaseMerge']],
  [[{ allowSquash: true, allowRebase: true }], ['squash', 'rebase']],
  [[{ allowSquash: true, allowRebase: true }, { allowRebase: true }], ['rebase']],
  [[{ useSquashMerge: true }], ['squash']],
])('the strategy policies %j allow %j', (policySettings, expectedStrategies) => {
  const responses = policySettings.map(settings => ({
    status: 'approved',
    configuration: { type: STRATEGY_TYPE, settings },
  }));

  expect(mapPolicies(responses)).toEqual({
    evaluations: [],
    allowedStrategies: expectedStrategies,
  });
});

test.each([
  ['rejected', { buildId: 7 }, true],
  ['queued', { buildId: 7, isExpired: true }, true],
  ['queued', { buildId: 0 }, true],
  ['queued', null, true],
  ['queued', { buildId: 7 }, false],
  ['running', { buildId: 7 }, false],
  ['approved', { buildId: 7 }, false],
])('canQueueBuild of a %s build with context %j is %s', (status, context, expected) => {
  const response = { status, context, configuration: { type: BUILD_TYPE, settings: {} } };

  expect(canQueueBuild(mapPolicies([response]).evaluations[0])).toBe(expected);
});
