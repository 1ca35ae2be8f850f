import { orderErasure } from './erasure.js';
import { orderErrors } from './errors.js';
import { invoiceRoutes } from './invoices/routes.js';
import { orderRoutes } from './routes.js';

export const ordersModule = {
  routes: [...orderRoutes, ...invoiceRoutes],
  errors: orderErrors,
  erasureStep: orderErasure,
};
