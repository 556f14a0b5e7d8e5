export const repos = {};
