import { isAwaitingLeaseDecision } from '@hobandhatch/domain/orderStatus.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError, requireFound } from '../http/errors/ApiError.js';
import { changeOrderStatus } from './changeOrderStatus.js';
import { lockOrder } from './queries.js';

/** Moves an order to one of FULFILMENT_STATUSES for staff. A repeat does nothing. */
export function advanceOrder(context, { orderId, ...change }) {
  return runInTransaction(context.pool, async (transaction) => {
    const order = requireFound(await lockOrder(transaction, orderId), { orderId });
    if (order.status === change.status) return;
    // Approving the lease request is what reserves the stock.
    if (isAwaitingLeaseDecision(order)) throw new ApiError('lease_undecided');
    await changeOrderStatus(context, transaction, order, change);
  });
}
