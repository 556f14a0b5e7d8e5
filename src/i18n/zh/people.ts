import type { Translation } from '../types';

export const people: Translation<'people'> = {
  unassigned: '未分配',
  currentUser: '我 · {{uniqueName}}',
  unknownUser: '未知用户',
  mention: '提及 {{name}}',
};
