export { fetchActivePullRequests, fetchPullRequestById } from './api/listRequests';
export { PULL_REQUEST_LIST_TAG } from './api/tags';
export { getDetailParams } from './model/detailParams';
export { VOTES, type PullRequest } from './model/pullRequest';
export { pullRequestScreens } from './routes';
export { PullRequestsTab } from './screens/PullRequestsTab';
