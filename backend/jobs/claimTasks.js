export const claimTasks = {};
