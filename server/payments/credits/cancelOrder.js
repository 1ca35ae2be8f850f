import { canCustomerCancelOrder, isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { issueCreditNote } from '../../orders/invoices/issueCreditNote.js';
import { cancelOrderAttempt } from '../settlement/cancelAttempt.js';
import { findActiveAttempt } from '../attempts/queries.js';
import { createRefund } from '../refunds/createRefund.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder } from '../../orders/queries.js';

/**
 * Cancels an order, refunds what is left of its payment and credits what is left of its invoice.
 * Without `staffId` it acts for the customer, whose ownership the caller has checked. A repeat does nothing.
 */
export async function cancelOrder(context, { orderId, reason, staffId }) {
  await cancelOrderAttempt(context, orderId);
  await runInTransaction(context.pool, async (transaction) => {
    const order = requireFound(await lockOrder(transaction, orderId), { orderId });
    if (order.status === 'cancelled') return;
    if (isAwaitingLeaseDecision(order)) throw new ApiError('lease_undecided');
    if (!staffId && !canCustomerCancelOrder(order))
      throw new ApiError('order_not_cancellable', { status: order.status });
    if (isAttemptUnresolved(await findActiveAttempt(transaction, orderId)))
      throw new ApiError('payment_in_progress');

    await changeOrderStatus(context, transaction, order, { status: 'cancelled', note: reason, staffId });
    await createRefund(context, transaction, { order, reason, staffId });
    await issueCreditNote(context, transaction, { order, reason, staffId });
  });
}
