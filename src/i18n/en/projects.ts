export const projects = {
  title: 'Projects',
  recent: 'Recent',
  others: 'Other projects',
  searchPlaceholder: 'Search, or paste a link',
  search: 'Search projects',
  empty: 'This organization has no projects.',
  noMatches: 'No project matches this search.',
  emptyAdvice: 'Ask an administrator to add you to one, or switch organization.',
  linkAdvice:
    'You can also enter #123, !45, or a link to a work item, pull request, run or commit.',
  showAll: 'Show all projects',
  updated: 'Updated {{time}}',
};
