import { act, screen, userEvent } from '@testing-library/react-native';
import { getPerson } from '../../dev/server/core/people';
import { getPullRequests } from '../../dev/server/pullRequests/store';
import { addCommit, getBranchHead, readFileText } from '../../dev/server/repos/git';
import { launchApp, prepareApp, pressButton, pressControl } from './app';

/** Demo pull requests of Storefront, by the state that they start in. */
export const PULL_REQUEST_IDS = {
  abandoned: 34,
  conflicted: 37,
  draft: 39,
  /** Maya is a required reviewer, and a push followed her vote to wait. */
  inReview: 41,
  failedBuild: 42,
  ready: 43,
  autoComplete: 44,
  large: 48,
};

/** Returns the fake server's own record. */
export function getStoredPullRequest(server, pullRequestId) {
  return getPullRequests(server.getOrganizations()[0]).find(({ id }) => id === pullRequestId);
}

export function getStoredReviewer(pullRequest, alias = 'maya') {
  return pullRequest.reviewers.find(({ identity }) => identity === getPerson(alias));
}

/** Pushes a commit that inserts one line at the top of `filePath`. */
export function pushCommit({ repository, sourceBranch: branch, author }, filePath = '/README.md') {
  const text = readFileText(getBranchHead(repository, branch), filePath);
  const files = { [filePath]: `// Reviewed by the checkout team.\n${text}` };
  return addCommit(repository, { branch, author, message: 'Add a header', files });
}

export function openPullRequestList(options) {
  return launchApp({ tab: 'pullRequests', ...options });
}

/** Resolves once the pull request and its list of files have loaded. */
export async function openPullRequest(pullRequestId, options) {
  const app = await prepareApp(options);
  const pullRequest = getStoredPullRequest(app.server, pullRequestId);
  app.setLaunchPath(`/_git/${pullRequest.repository.name}/pullrequest/${pullRequestId}`);
  app.launch();
  await screen.findByRole('tab', { name: 'Files', value: { text: /\d/ } });
  return { ...app, pullRequest };
}

export async function openChangedFile(fileName) {
  await pressControl('tab', 'Files');
  await pressButton(fileName);
}

export async function castVote(voteLabel) {
  await pressButton('Vote');
  await pressControl('radio', voteLabel);
}

export async function completePullRequest() {
  await pressButton('Complete');
  await pressButton('Complete merge');
}

export async function pressMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

export async function sendComment(text) {
  await userEvent.paste(await screen.findByLabelText('Comment'), text);
  await pressButton('Send');
}

export function refreshOverview() {
  const { refreshControl } = screen.getByTestId('pull-request-overview').props;
  act(() => refreshControl.props.onRefresh());
}
