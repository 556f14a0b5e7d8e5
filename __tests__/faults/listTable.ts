import { FAILED_RUN_PATH, pressLabel, pressTexts, PULL_REQUEST_PATH } from './screenActions';

export const PROJECTS = { name: 'projects', pathPattern: '_apis/projects\\?', row: 'Storefront' };
const INBOX = {
  name: 'inbox',
  openList: () => pressTexts('Inbox'),
  pathPattern: 'pullrequests.*reviewerId',
  row: 'Refund part of a payment',
};
export const COMMENTS = {
  name: 'work item comments',
  webPath: '/_workitems/edit/115',
  pathPattern: '/comments',
  row: /^Charge the bank card first/,
};
export const APPROVALS = {
  name: 'approvals',
  tab: 'pipelines',
  pathPattern: 'release/approvals',
  row: 'Catalog feed',
};
export const RUNS = {
  name: 'runs',
  tab: 'pipelines',
  openList: () => pressTexts('storefront-web CI'),
  pathPattern: 'builds.*definitions=',
  row: /fix\/mini-cart-focus/,
};

/** Each sequence shares one launch, at its first list. `openList` starts from the previous list. */
export const LIST_SEQUENCES = [
  [PROJECTS, INBOX],
  [{ name: 'work items', tab: 'work', pathPattern: '/wiql', row: /gift card/ }],
  [
    COMMENTS,
    {
      name: 'history',
      openList: () => pressLabel('More actions').then(() => pressTexts('History')),
      pathPattern: '/updates',
      row: /Created this item/,
    },
  ],
  [{ name: 'board', tab: 'boards', pathPattern: '/work/boards/', row: /^Email a gift card/ }],
  [
    {
      name: 'sprints',
      tab: 'boards',
      openList: () => pressTexts('Sprints'),
      pathPattern: 'teamsettings/iterations\\?',
      row: 'Sprint 25',
    },
    {
      name: 'sprint items',
      openList: () => pressTexts('Sprint 27'),
      pathPattern: '/wiql',
      row: 'Nothing is planned for this sprint.',
    },
  ],
  [
    { name: 'pipelines', tab: 'pipelines', pathPattern: '/definitions', row: 'storefront-web CI' },
    APPROVALS,
    RUNS,
  ],
  [
    {
      name: 'run timeline',
      webPath: FAILED_RUN_PATH,
      pathPattern: '/timeline',
      row: 'What failed',
    },
  ],
  [
    { name: 'repositories', tab: 'repos', pathPattern: '/repositories\\?', row: 'storefront-web' },
    {
      name: 'files',
      openList: () => pressTexts('storefront-web'),
      pathPattern: '/items',
      row: 'src',
    },
    {
      name: 'commits',
      openList: () => pressTexts('Commits'),
      pathPattern: '/commits',
      row: 'Tighten the spacing of the payment form',
    },
    {
      name: 'branches',
      openList: () => pressLabel('Branch: main'),
      pathPattern: '/refs',
      row: 'feature/gift-cards',
    },
  ],
  [
    {
      name: 'pull requests',
      tab: 'pullRequests',
      pathPattern: '/pullrequests',
      row: 'Accept gift cards at checkout',
    },
  ],
  [
    {
      name: 'threads',
      webPath: PULL_REQUEST_PATH,
      openList: () => pressTexts('Discussion'),
      pathPattern: '/threads',
      row: /^Good catch/,
    },
    {
      name: 'changed files',
      openList: () => pressTexts('Files'),
      pathPattern: '/changes',
      row: 'giftCards.ts',
    },
    {
      name: 'pull request commits',
      openList: () => pressTexts('Commits'),
      pathPattern: '/commits',
      row: 'Accept gift card codes with spaces and dashes',
    },
  ],
];
