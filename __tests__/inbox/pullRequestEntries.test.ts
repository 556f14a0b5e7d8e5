import { getAuthorEntry, getReviewEntry } from '../../src/features/inbox/model/pullRequestEntries';

function createReviewer(id, vote, isRequired = false) {
  return { identity: { id, displayName: id }, vote, isRequired };
}

function createPullRequest(overrides) {
  return {
    createdBy: { id: 'author' },
    isDraft: false,
    mergeStatus: 'succeeded',
    reviewers: [],
    ...overrides,
  };
}

test.each([
  ['a review without a vote', { reviewers: [createReviewer('me', 0)] }, 'review'],
  ['a required review', { reviewers: [createReviewer('me', 0, true)] }, 'requiredReview'],
  ["my team's review", { reviewers: [createReviewer('team', 0)] }, 'teamReview'],
  [
    'a review that I voted on',
    { reviewers: [createReviewer('me', -5), createReviewer('team', 0)] },
    undefined,
  ],
  ['a review that a teammate voted on', { reviewers: [createReviewer('team', 10)] }, undefined],
  ['a draft', { isDraft: true, reviewers: [createReviewer('me', 0)] }, undefined],
  [
    'my own pull request',
    { createdBy: { id: 'me' }, reviewers: [createReviewer('team', 0)] },
    undefined,
  ],
])("gives the reviewer's reason for %s", (_case, overrides, expected) => {
  expect(getReviewEntry(createPullRequest(overrides), 'me', ['team'])?.reason).toBe(expected);
});

test.each([
  [
    'a rejection beside an approval',
    { reviewers: [createReviewer('a', 10), createReviewer('b', -10)] },
    'rejected',
  ],
  [
    'conflicts despite an approval',
    { mergeStatus: 'conflicts', reviewers: [createReviewer('a', 10)] },
    'conflicts',
  ],
  ['a reviewer who waits', { reviewers: [createReviewer('a', -5)] }, 'waitingForAuthor'],
  [
    'an approval with suggestions',
    { reviewers: [createReviewer('a', 5), createReviewer('b', 0)] },
    'approved',
  ],
  [
    'a missing required vote',
    { reviewers: [createReviewer('a', 10), createReviewer('b', 0, true)] },
    undefined,
  ],
  ['no reviewers', {}, undefined],
])("gives the author's reason for %s", (_case, overrides, expected) => {
  expect(getAuthorEntry(createPullRequest(overrides))?.reason).toBe(expected);
});
