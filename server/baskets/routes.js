export const basketRoutes = [];
