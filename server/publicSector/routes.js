export const publicSectorRoutes = [];
