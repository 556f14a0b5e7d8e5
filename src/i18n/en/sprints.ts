export const sprints = {};
