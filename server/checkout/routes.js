import { validatePoNumber } from '@hobandhatch/domain/fieldRules.js';
import { ONLINE_PAYMENT_METHODS } from '@hobandhatch/domain/orderStatus.js';
import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { fulfilmentShape, linesSchema } from '../pricing/schemas.js';
import { createOrder } from './createOrder.js';

const checkoutSchema = z
  .object({
    lines: linesSchema.min(1),
    ...fulfilmentShape,
    billingAddressId: idSchema.nullish(),
    replacesOrderId: idSchema.nullish(),
    paymentMethod: z.enum([...ONLINE_PAYMENT_METHODS, 'purchaseOrder']),
    poNumber: z.string().trim().nullish(),
    expectedTotalPence: z.int().min(0),
  })
  .superRefine(({ fulfilment, addressId, depotId, paymentMethod, poNumber }, context) => {
    const messages = {
      addressId: fulfilment === 'delivery' && !addressId && 'Choose a delivery address.',
      depotId: fulfilment === 'collect' && !depotId && 'Choose a depot to collect from.',
      poNumber: paymentMethod === 'purchaseOrder' && validatePoNumber(poNumber ?? ''),
    };
    for (const [parameter, message] of Object.entries(messages)) {
      if (message) context.addIssue({ code: 'custom', path: [parameter], message });
    }
  });

export const checkoutRoutes = [
  {
    method: 'post',
    path: '/orders',
    access: 'customer',
    status: 201,
    requiresIdempotencyKey: true,
    body: checkoutSchema,
    handle: (context, { user, body, idempotencyKey }) =>
      createOrder(context, { user, checkout: body, idempotencyKey }),
  },
];
