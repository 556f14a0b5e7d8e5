import type { Translation } from '../types';

export const code: Translation<'code'> = {};
