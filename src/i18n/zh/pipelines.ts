import type { Translation } from '../types';

export const pipelines: Translation<'pipelines'> = {};
