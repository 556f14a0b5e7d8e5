import type { Translation } from '../types';

export const projects: Translation<'projects'> = {
  search: '搜索项目',
  empty: '此组织没有项目。',
  noMatches: '没有符合搜索条件的项目。',
  updated: '更新于 {{time}}',
};
