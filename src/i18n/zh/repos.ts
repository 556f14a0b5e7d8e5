import type { Translation } from '../types';

export const repos: Translation<'repos'> = {};
