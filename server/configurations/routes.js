export const configurationRoutes = [];
