import type { Translation } from '../types';

export const workItems: Translation<'workItems'> = {};
