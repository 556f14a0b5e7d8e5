import type { Translation } from '../types';

export const inbox: Translation<'inbox'> = {
  title: '待办',
  empty: '没有等待你处理的事项。',
  emptyDescription: '审批、审阅、失败的运行、提及和未完成的工作都会显示在这里。',
  scopeNote: '审批和运行来自你最近的项目：{{projects}}。其他内容涵盖整个组织。',
  noProjectsNote: '审批和运行来自你最近打开的项目。',
  listSeparator: '、',
  showCount: '显示数量',
  showCountDescription: '每次打开 Pipit 时检查待办。关闭可节省流量。',
  sections: {
    approvals: '审批',
    reviews: '待审阅',
    ownPullRequests: '你的拉取请求',
    failedRuns: '你的失败运行',
    mentions: '提及',
    assigned: '你未完成的工作',
  },
  reasons: {
    approval: '需要你审批',
    review: '邀请你审阅',
    requiredReview: '必须由你审阅',
    teamReview: '邀请 {{teamName}} 审阅',
    rejected: '已拒绝',
    conflicts: '存在冲突',
    waitingForAuthor: '等待你处理',
    approved: '已批准',
    failed: '尚未修复',
    mentioned: '有人提及你',
    assigned: '已指派给你',
  },
};
