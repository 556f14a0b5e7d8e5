import type { Translation } from '../types';

export const inbox: Translation<'inbox'> = {};
