import { createTextRule } from '@hobandhatch/domain/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '@hobandhatch/domain/limits.js';
import { formatPence, parsePounds } from '@hobandhatch/domain/money.js';
import { FULFILMENT_STATUSES } from '@hobandhatch/domain/orderStatus.js';
import { z } from 'zod';
import { requireFound } from '../../http/errors/ApiError.js';
import { createOptionalRuleSchema, createRuleSchema } from '../../http/schemas.js';
import { findInvoice } from '../../invoices/queries.js';
import { sendInvoicePdf } from '../../invoices/sendInvoicePdf.js';
import { advanceOrder } from '../../orders/advanceOrder.js';
import { cancelOrder } from '../../orders/cancelOrder.js';
import { refundOrder } from '../../orders/refundOrder.js';
import { orderListPage } from './orderListPage.js';
import { orderPage } from './orderPage.js';
import { countWorkLists } from './queries.js';

const noteSchema = createOptionalRuleSchema(createTextRule({ maxLength: MAX_FREE_TEXT_LENGTH }));
const reasonSchema = createRuleSchema(
  createTextRule({ requiredMessage: 'Enter a reason.', maxLength: MAX_FREE_TEXT_LENGTH }),
).trim();

function validateAmount(text) {
  if (!parsePounds(text)) return 'Enter an amount in pounds, like 49.99.';
}

const refundSchema = z.object({
  amount: createRuleSchema(validateAmount).transform(parsePounds),
  vatRate: z.preprocess((text) => text || undefined, z.coerce.number().min(0).max(1).optional()).optional(),
  reason: reasonSchema,
});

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
    body: refundSchema,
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
