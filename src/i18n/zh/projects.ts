import type { Translation } from '../types';

export const projects: Translation<'projects'> = {
  title: '项目',
  recent: '最近',
  others: '其他项目',
  searchPlaceholder: '搜索或粘贴链接',
  search: '搜索项目',
  empty: '此组织没有项目。',
  noMatches: '没有符合搜索条件的项目。',
  emptyAdvice: '请管理员将你加入项目，或切换组织。',
  linkAdvice: '也可以输入 #123、!45，或工作项、拉取请求、运行、提交的链接。',
  showAll: '显示所有项目',
  updated: '更新于 {{time}}',
};
