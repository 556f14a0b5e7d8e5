export const accounts = {
  useToken: 'Use personal access token',
  organization: 'Organization',
  token: 'Personal access token',
  signIn: 'Sign in',
};
