export const projects = {
  search: 'Search projects',
  empty: 'This organization has no projects.',
  noMatches: 'No project matches this search.',
  updated: 'Updated {{time}}',
};
