import { z } from 'zod';
import { ApiError } from '../http/errors/ApiError.js';
import { idSchema } from '../http/schemas.js';
import { findOrder } from '../orders/queries.js';
import { payOrder } from './payOrder.js';

export const paymentRoutes = [
  {
    method: 'post',
    path: '/orders/:id/pay',
    access: 'customer',
    requiresIdempotencyKey: true,
    body: z.object({ cardId: idSchema }),
    async handle(context, { user, params, body, idempotencyKey, response }) {
      const { status, declineReason } = await payOrder(context, {
        user,
        orderId: params.id,
        ...body,
        idempotencyKey,
      });
      if (status === 'declined') throw new ApiError('payment_declined', { reason: declineReason });
      if (status === 'succeeded') return { status, order: await findOrder(context.pool, user.id, params.id) };
      response.status(202);
      return { status };
    },
  },
];
