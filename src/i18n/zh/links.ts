import type { Translation } from '../types';

export const links: Translation<'links'> = {};
