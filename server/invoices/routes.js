export const invoiceRoutes = [];
