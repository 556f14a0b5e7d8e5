import type { Translation } from '../types';

export const sprints: Translation<'sprints'> = {};
