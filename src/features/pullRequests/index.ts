export { pullRequestScreens } from './routes';
export { PullRequestsTab } from './screens/PullRequestsTab';
