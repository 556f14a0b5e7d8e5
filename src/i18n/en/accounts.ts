export const accounts = {
  useAccount: 'Sign in with account',
  useToken: 'Use personal access token',
  signIn: 'Sign in',
  signInAgain: 'Sign in again',
  addAccount: 'Add account',
  nonAffiliation: 'Pipit is not an official Microsoft product.',
  kind: { oauth: 'Work account', pat: 'Access token' },
  welcome: {
    title: 'Pipit',
    description: 'Your Azure DevOps work, reviews and pipelines, wherever you are.',
    hint: 'No work or school account? Use a token.',
  },
  another: {
    title: 'One more account',
    description: 'Your other accounts stay signed in, and you can switch at any time.',
  },
  oauth: {
    notConfigured: {
      message: "Account sign-in isn't set up in this build",
      description: 'Use a personal access token instead.',
    },
    failed: {
      message: "Sign-in didn't finish",
      description: 'Try again, or use a personal access token.',
    },
  },
  organization: {
    label: 'Organization',
    placeholder: 'Name or dev.azure.com link',
    invalid: "Enter your organization's name, as in dev.azure.com/name.",
    notFound: 'There is no organization named {{organization}}.',
    unauthorized: "This account can't open {{organization}}. Try a personal access token.",
  },
  token: {
    title: 'Token sign-in',
    label: 'Personal access token',
    placeholder: 'Paste your token',
    hint: "Kept only in this phone's secure storage.",
    required: 'Enter your token.',
    malformed: "This doesn't look like a token. Copy it again.",
    show: 'Show token',
    hide: 'Hide token',
  },
  scopes: {
    createToken: 'Create a token',
    instruction: 'Choose “Show all scopes”, then select these.',
    required: 'Needed scopes',
    optional: 'Optional scopes',
    optionalDescription: 'For people search, approvals, releases and tests.',
  },
  rejected: {
    oauth: 'Sign in again to continue. Your drafts are safe.',
    pat: 'Enter a new token to continue. Your drafts are safe.',
  },
  switcher: { title: 'Switch organization' },
  picker: {
    title: 'Organizations',
    choose: 'Choose an organization',
    empty: 'This account has no organizations.',
    emptyDescription: 'If you are a guest in one, open it by name.',
    enterName: 'Open by name',
    nameHint: 'Organizations where you are a guest may not be listed.',
    open: 'Open',
    patLimit: 'A token opens one organization',
    patLimitDescription: 'To open another, add it as an account.',
  },
  signOut: {
    label: 'Sign out',
    labelWithName: 'Sign out {{name}}',
    title: 'Sign out {{name}}?',
    message: {
      oauth:
        'This removes {{email}} from this phone, with its saved lists, downloads and unsent drafts.',
      pat: 'This removes the token for {{organization}} from this phone, with its saved lists, downloads and unsent drafts.',
    },
    failed: "Pipit couldn't remove all of this account's data. Sign out again.",
  },
};
