export const claimRoutes = {};
