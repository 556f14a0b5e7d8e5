import type { Translation } from '../types';

export const boards: Translation<'boards'> = {};
