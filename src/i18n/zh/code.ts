import type { Translation } from '../types';

export const code: Translation<'code'> = {
  truncatedLine_other: ' … 还有 {{count, number}} 个字符 ',
  wrapLines: '自动换行',
};
