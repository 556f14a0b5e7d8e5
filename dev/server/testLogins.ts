export interface TestLogin {
  organization: string;
  token: string;
  alias: string;
  /** Routes that answer 401, as they do for a token that lacks their scope. */
  deniedPathPattern?: RegExp;
}

export const DEFAULT_LOGIN: TestLogin = {
  organization: 'northwind',
  token: 'dev-token',
  alias: 'maya',
};

/** Organization-scoped personal access tokens. */
export const TEST_LOGINS: TestLogin[] = [
  DEFAULT_LOGIN,
  { organization: 'northwind', token: 'dev-token-priya', alias: 'priya' },
  { organization: 'fabrikam', token: 'dev-token-fabrikam', alias: 'maya' },
  {
    organization: 'northwind',
    token: 'dev-token-work-only',
    alias: 'lena',
    deniedPathPattern: /_apis\/(git|policy|build|pipelines|release|test|graph|identities)/,
  },
];

/** The person whom account sign-in returns, unless the login hint names another. */
export const DEFAULT_OAUTH_ALIAS = 'maya';
