import type { Translation } from '../types';

export const accounts: Translation<'accounts'> = {
  useToken: '使用个人访问令牌',
  organization: '组织',
  token: '个人访问令牌',
  signIn: '登录',
};
