export const uploadRoutes = [];
