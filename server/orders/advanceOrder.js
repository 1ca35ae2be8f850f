import { isAwaitingHandover, isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { runInTransaction } from '../platform/database/transaction.js';
import { ApiError, requireFound } from '../platform/http/ApiError.js';
import { listStaffEvents } from '../platform/statusEvents/queries.js';
import { changeOrderStatus } from './changeOrderStatus.js';
import { findHoldingReview, lockOrder } from './queries.js';

/** The same status with a new note is not a repeat, because ignoring it would discard the note. */
async function isRepeatedChange(transaction, order, { status, note }) {
  if (order.status !== status) return false;
  return !note || note === (await listStaffEvents(transaction, order.id)).at(-1).note;
}

/** Moves an order to one of FULFILMENT_STATUSES for staff. A repeat does nothing. */
export function advanceOrder(context, { orderId, ...change }) {
  return runInTransaction(context.pool, async (transaction) => {
    const order = requireFound(await lockOrder(transaction, orderId), { orderId });
    if (await isRepeatedChange(transaction, order, change)) return;
    // Approving the lease request is what reserves the stock.
    if (isAwaitingLeaseDecision(order)) throw new ApiError('lease_undecided');
    if (isAwaitingHandover(order) && (await findHoldingReview(transaction, orderId))) {
      throw new ApiError('order_on_hold');
    }
    await changeOrderStatus(context, transaction, order, change);
  });
}
