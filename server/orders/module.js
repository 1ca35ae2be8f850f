import { orderErasure } from './erasure.js';
import { orderErrors } from './errors.js';
import { renderInvoiceAttachment } from './invoices/invoicePdf.js';
import { invoiceRoutes } from './invoices/routes.js';
import { orderRoutes } from './routes.js';

export const ordersModule = {
  routes: [...orderRoutes, ...invoiceRoutes],
  emailRenderers: { invoice: renderInvoiceAttachment },
  errors: orderErrors,
  erasureStep: orderErasure,
  importStepUrl: new URL('./goods/importStep.js', import.meta.url).href,
};
