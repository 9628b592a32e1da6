export const reportScreens = {};
