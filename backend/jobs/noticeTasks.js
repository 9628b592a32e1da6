export const noticeTasks = {};
