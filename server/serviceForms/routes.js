export const serviceFormRoutes = [];
