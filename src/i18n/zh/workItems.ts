import type { Translation } from '../types';

export const workItems: Translation<'workItems'> = {
  unassigned: '未分配',
  rowHint: '{{type}} {{id}}，{{state}}，{{assignee}}',
  fields: { state: '状态' },
};
