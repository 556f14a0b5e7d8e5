export const links = {
  openWorkItem: 'Open work item #{{id}}',
  openPullRequest: 'Open pull request !{{id}}',
  openRun: 'Open run {{id}}',
  openCommit: 'Open commit {{id}}',
  unknownOrganization: "You're not signed in to {{organization}}",
  addAccountAdvice: 'Add an account for it in Settings, then open the link again.',
  unsupported: "Pipit can't open this link",
  supportedLinks: 'It opens links to work items, pull requests, runs and commits.',
};
