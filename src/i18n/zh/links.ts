import type { Translation } from '../types';

export const links: Translation<'links'> = {
  openWorkItem: '打开工作项 #{{id}}',
  openPullRequest: '打开拉取请求 !{{id}}',
  openRun: '打开运行 {{id}}',
  openCommit: '打开提交 {{id}}',
  unknownOrganization: '你尚未登录 {{organization}}',
  addAccountAdvice: '请在设置中为它添加账户，然后重新打开链接。',
  unsupported: 'Pipit 无法打开此链接',
  supportedLinks: '支持工作项、拉取请求、运行和提交的链接。',
};
