export { readMyTeams, useListMyTeamsQuery, type MyTeam } from './api/teamsApi';
export { CommentComposer } from './components/CommentComposer';
export { CommentSheet } from './components/CommentSheet';
export { CommentView } from './components/CommentView';
export { IdentityPickerSheet } from './components/IdentityPickerSheet';
export { Markdown } from './components/Markdown';
