export const offerRoutes = [];
