export const workItemDetail = {};
