export const integrationRoutes = {};
