import { requireFound } from '../../platform/http/ApiError.js';
import { sendInvoicePdf } from './invoicePdf.js';
import { findInvoice } from './queries.js';

export const invoiceRoutes = [
  {
    method: 'get',
    path: '/invoices/:id/pdf',
    access: 'customer',
    async handle({ pool }, { user, params, response }) {
      const invoice = await findInvoice(pool, params.id);
      requireFound(invoice?.userId === user.id, params);
      await sendInvoicePdf(response, invoice);
    },
  },
];
