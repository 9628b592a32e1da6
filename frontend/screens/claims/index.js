export const claimScreens = {};
