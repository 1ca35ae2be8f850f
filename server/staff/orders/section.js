import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { FULFILMENT_STATUSES } from '@hobandhatch/domain/orders/orderStatus.js';
import { z } from 'zod';
import { requireFound } from '../../platform/http/ApiError.js';
import { findInvoice } from '../../orders/invoices/queries.js';
import { sendInvoicePdf } from '../../orders/invoices/sendInvoicePdf.js';
import { advanceOrder } from '../../orders/advanceOrder.js';
import { cancelOrder } from '../../payments/credits/cancelOrder.js';
import { refundOrder } from '../../payments/credits/refundOrder.js';
import { amountSchema, createRequiredNoteSchema, noteSchema } from '../http/schemas.js';
import { orderListPage } from './orderListPage.js';
import { orderPage } from './orderPage.js';
import { countWorkLists } from './queries.js';

const reasonSchema = createRequiredNoteSchema('Enter a reason.');

const redirectToOrder = ({ id }, notice) => ({ redirectTo: `/staff/orders/${id}`, notice });

const actionRoutes = [
  {
    path: '/orders/:id/status',
    body: z.object({ status: z.enum(FULFILMENT_STATUSES), note: noteSchema }),
    async handle(context, { staff, params, body }) {
      await advanceOrder(context, { ...body, orderId: params.id, staffId: staff.id });
      return redirectToOrder(params, 'Order updated.');
    },
  },
  {
    path: '/orders/:id/cancel',
    body: z.object({ reason: reasonSchema }),
    async handle(context, { staff, params, body }) {
      await cancelOrder(context, { ...body, orderId: params.id, staffId: staff.id });
      return redirectToOrder(params, 'Order cancelled.');
    },
  },
  {
    path: '/orders/:id/refunds',
    body: z.object({ lineId: z.string().optional(), amount: amountSchema, reason: reasonSchema }),
    requiresIdempotencyKey: true,
    async handle(context, { staff, params, body: { amount, ...credit }, idempotencyKey }) {
      await refundOrder(context, {
        ...credit,
        amountPence: amount,
        orderId: params.id,
        staffId: staff.id,
        idempotencyKey,
      });
      return redirectToOrder(params, `Credit note issued for ${formatPence(amount)}.`);
    },
  },
];

const invoicePdfRoute = {
  method: 'get',
  path: '/invoices/:id/pdf',
  handle: async ({ pool }, { params, response }) =>
    sendInvoicePdf(response, requireFound(await findInvoice(pool, params.id), params)),
};

export const orderSection = {
  label: 'Orders',
  path: '/orders',
  async countWaitingItems({ pool }) {
    const { toPrepare, toInvoice, processing } = await countWorkLists(pool);
    return toPrepare + toInvoice + processing;
  },
  routes: [
    orderListPage,
    orderPage,
    invoicePdfRoute,
    ...actionRoutes.map((route) => ({ method: 'post', page: orderPage, ...route })),
  ],
};
