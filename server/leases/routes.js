export const leaseRoutes = [];
