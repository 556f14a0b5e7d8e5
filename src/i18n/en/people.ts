export const people = {
  unassigned: 'Unassigned',
  currentUser: 'Me · {{uniqueName}}',
  unknownUser: 'Unknown user',
  mention: 'Mention {{name}}',
};
