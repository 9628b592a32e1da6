export const facilityScreens = {};
