import type { Translation } from '../types';

export const pullRequests: Translation<'pullRequests'> = {};
