import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { getDeclineCause } from '@hobandhatch/domain/payments/payments.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { enqueueExpiryEmail } from '../attempts/emails.js';
import { findActiveAttempt, findLatestAttempt, listExpiredOrderIds } from '../attempts/queries.js';

const MAX_ORDERS_PER_RUN = 2000;

function describeExpiry(attempt) {
  return attempt?.status === 'declined'
    ? getDeclineCause(attempt.declineReason, attempt.method)
    : "Payment wasn't completed in time.";
}

function expireOrder(context, orderId) {
  return runInTransaction(context.pool, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (!isAwaitingOnlinePayment(order) || (await findActiveAttempt(transaction, orderId))) return;
    const attempt = await findLatestAttempt(transaction, orderId);
    const cause = describeExpiry(attempt);
    await changeOrderStatus(context, transaction, order, { status: 'cancelled', note: cause });
    // An attempt that outlasted the deadline ended while the customer was away.
    if (attempt?.statusChangedAt >= order.paymentDeadline) {
      await enqueueExpiryEmail(context, transaction, { attempt, cause });
    }
  });
}

/** Cancels the orders that are past their payment deadline and have no active attempt, releasing their stock. */
export const expireOrdersJob = {
  name: 'expire-unpaid-orders',
  cron: '* * * * *',
  async run(context) {
    const orderIds = await listExpiredOrderIds(context.pool, context.clock.now(), MAX_ORDERS_PER_RUN);
    for (const orderId of orderIds) await expireOrder(context, orderId);
  },
};
