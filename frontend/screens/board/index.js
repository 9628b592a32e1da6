export const boardScreens = {};
