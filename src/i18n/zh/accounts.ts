import type { Translation } from '../types';

export const accounts: Translation<'accounts'> = {
  useAccount: '使用账户登录',
  useToken: '使用个人访问令牌',
  signIn: '登录',
  signInAgain: '重新登录',
  addAccount: '添加账户',
  addAccountDescription: '其他账户会保持登录，你可以随时切换。',
  nonAffiliation: 'Pipit 不是 Microsoft 官方产品。',
  kind: { oauth: '工作账户', pat: '访问令牌' },
  welcome: {
    title: 'Pipit',
    description: '随时随地处理 Azure DevOps 的工作项、审阅和流水线。',
    hint: '没有工作或学校账户？请使用令牌。',
  },
  oauth: {
    notConfigured: {
      message: '此版本未配置账户登录',
      description: '请改用个人访问令牌。',
    },
    failed: {
      message: '登录未完成',
      description: '请重试，或使用个人访问令牌。',
    },
  },
  organization: {
    label: '组织',
    placeholder: '名称或 dev.azure.com 链接',
    invalid: '请输入组织名称，即 dev.azure.com/ 后面的部分。',
    notFound: '没有名为 {{organization}} 的组织。',
    unauthorized: '此账户无法打开 {{organization}}，请尝试使用个人访问令牌。',
  },
  token: {
    title: '令牌登录',
    label: '个人访问令牌',
    placeholder: '粘贴令牌',
    hint: '仅保存在本机的安全存储中。',
    required: '请输入令牌。',
    malformed: '这不像是令牌，请重新复制。',
    show: '显示令牌',
    hide: '隐藏令牌',
  },
  scopes: {
    createToken: '创建令牌',
    instruction: '选择“Show all scopes”，然后勾选以下各项。',
    required: '必需的范围',
    optional: '可选的范围',
    optionalDescription: '用于人员搜索、审批、发布和测试。',
  },
  rejected: {
    oauth: '请重新登录以继续。你的草稿不受影响。',
    pat: '请输入新令牌以继续。你的草稿不受影响。',
  },
  switcher: { title: '切换组织' },
  picker: {
    title: '组织',
    choose: '选择组织',
    empty: '此账户没有任何组织。',
    emptyDescription: '如果你是某个组织的来宾，可按名称打开。',
    enterName: '按名称打开',
    nameHint: '你以来宾身份加入的组织可能不会列出。',
    open: '打开',
    patLimit: '一个令牌只能打开一个组织',
    patLimitDescription: '如需打开其他组织，请将其添加为账户。',
  },
  signOut: {
    label: '退出登录',
    labelWithName: '退出 {{name}}',
    title: '退出 {{name}}？',
    message: {
      oauth: '将从本机移除 {{email}}，以及其已保存的列表、下载内容和未发送的草稿。',
      pat: '将从本机移除 {{organization}} 的令牌，以及其已保存的列表、下载内容和未发送的草稿。',
    },
    failed: 'Pipit 未能移除此账户的全部数据，请再次退出登录。',
  },
};
