import { canCustomerCancelOrder, isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { findOrder, findOrderUserId, lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { cancelOrderAttempt } from '../settlement/cancelAttempt.js';
import { cancelOrder } from './cancelOrder.js';

/** A repeat does nothing. */
async function cancelForCustomer(context, orderId) {
  await cancelOrderAttempt(context, orderId);
  await runInTransaction(context.pool, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status === 'cancelled') return;
    if (!canCustomerCancelOrder(order) && !isAwaitingLeaseDecision(order)) {
      throw new ApiError('order_not_cancellable', { status: order.status });
    }
    await cancelOrder(context, transaction, order, { reason: 'Cancelled in the app.' });
  });
}

export const creditRoutes = [
  {
    method: 'post',
    path: '/orders/:id/cancel',
    access: 'customer',
    async handle(context, { user, params }) {
      requireFound((await findOrderUserId(context.pool, params.id)) === user.id, params);
      await cancelForCustomer(context, params.id);
      return findOrder(context.pool, user.id, params.id);
    },
  },
];
