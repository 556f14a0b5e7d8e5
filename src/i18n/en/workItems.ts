export const workItems = {
  unassigned: 'Unassigned',
  rowHint: '{{type}} {{id}}, {{state}}, {{assignee}}',
  fields: { state: 'State' },
};
