import type { Translation } from '../types';

export const boards: Translation<'boards'> = {
  board: '看板',
  sprints: '冲刺',
  noBoards: '此团队隐藏了所有看板。',
  addCard: '新建卡片',
  emptyColumn: '没有卡片',
  truncated: '此列还有更多卡片，请在“工作”中查找。',
  limit: '在制 {{cardCount}}/{{itemLimit}}',
  halves: { doing: '{{name}} · 进行中', done: '{{name}} · 已完成' },
  defaultLane: '默认泳道',
  points_other: '{{count}} 点',
  moveToColumn: '移到列',
  moveToLane: '移到泳道',
  filter: {
    assignee: '负责人',
    anyAssignee: '任何人',
    type: '类型',
    anyType: '所有类型',
    noMatches: '没有符合这些筛选条件的内容。',
  },
};
