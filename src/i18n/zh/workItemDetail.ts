import type { Translation } from '../types';

export const workItemDetail: Translation<'workItemDetail'> = {};
