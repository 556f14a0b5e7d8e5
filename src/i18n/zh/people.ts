import type { Translation } from '../types';

export const people: Translation<'people'> = {};
