export const boardRoutes = {};
