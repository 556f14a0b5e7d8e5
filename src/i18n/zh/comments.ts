import type { Translation } from '../types';

export const comments: Translation<'comments'> = {
  label: '评论',
  placeholder: '添加评论',
  send: '发送',
  edited: '{{time}} · 已编辑',
  actions: '评论操作',
  edit: '编辑评论',
  discardChanges: '放弃更改',
  delete: '删除评论',
  deleteTitle: '删除这条评论？',
  deleteMessage: '将删除你在 {{time}} 发表的评论，且无法撤销。',
  noFileViewer: '此手机上没有能打开 {{name}} 的应用',
  richText: {
    image: '图片',
    imageUnavailable: '图片不可用',
    done: '已完成',
    notDone: '未完成',
    showMore: '显示更多',
  },
};
