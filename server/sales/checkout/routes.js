import { listPaymentMethods, PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { validatePoNumber } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createPayRoute } from '../../payments/settlement/routes.js';
import { idSchema } from '../../platform/http/schemas.js';
import { assertPaymentAllowed } from './assertPaymentAllowed.js';
import { createOrder } from './createOrder.js';
import { readCheckoutOrders } from './readCheckoutOrders.js';
import { checkoutSchema } from './schemas.js';

const orderRequestSchema = checkoutSchema
  .safeExtend({
    paymentMethod: z.enum(listPaymentMethods(({ isFinanced }) => !isFinanced)),
    poNumber: z.string().trim().nullish(),
  })
  .superRefine(({ paymentMethod, poNumber }, context) => {
    const message = PAYMENT_METHODS[paymentMethod].isOnAccount && validatePoNumber(poNumber ?? '');
    if (message) context.addIssue({ code: 'custom', path: ['poNumber'], message });
  });

export const ORDER_RATE_LIMIT = { action: 'order', limit: 60, windowSeconds: 600 };

export const checkoutRoutes = [
  {
    method: 'get',
    path: '/checkout',
    access: 'customer',
    query: z.object({ orderId: idSchema.optional(), idempotencyKey: z.string().max(255).optional() }),
    handle: (context, { user, query }) => readCheckoutOrders(context, user, query),
  },
  {
    method: 'post',
    path: '/orders',
    access: 'customer',
    status: 201,
    requiresIdempotencyKey: true,
    body: orderRequestSchema,
    rateLimits: [ORDER_RATE_LIMIT],
    handle: createOrder,
  },
  createPayRoute(assertPaymentAllowed),
];
