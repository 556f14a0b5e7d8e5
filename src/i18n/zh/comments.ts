import type { Translation } from '../types';

export const comments: Translation<'comments'> = {};
