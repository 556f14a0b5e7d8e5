import { screen } from '@testing-library/react-native';
import {
  castVote,
  completePullRequest,
  getStoredReviewer,
  openPullRequest,
  PULL_REQUEST_IDS,
} from '../support/pullRequests';

test('approves and then completes a pull request', async () => {
  const { pullRequest } = await openPullRequest(PULL_REQUEST_IDS.inReview);

  await castVote('Approve');
  await screen.findByLabelText('Maya Okafor, Approved, Required');
  await completePullRequest();

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(getStoredReviewer(pullRequest).vote).toBe(10);
  expect(pullRequest.status).toBe('completed');
});
