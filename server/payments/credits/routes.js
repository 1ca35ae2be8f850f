import { findOrder, findOrderUserId } from '../../orders/queries.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { cancelOrder } from './cancelOrder.js';

export const creditRoutes = [
  {
    method: 'post',
    path: '/orders/:id/cancel',
    access: 'customer',
    async handle(context, { user, params }) {
      requireFound((await findOrderUserId(context.pool, params.id)) === user.id, params);
      await cancelOrder(context, { orderId: params.id, reason: 'Cancelled in the app.' });
      return findOrder(context.pool, user.id, params.id);
    },
  },
];
