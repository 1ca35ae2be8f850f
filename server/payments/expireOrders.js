import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orderStatus.js';
import { runInTransaction } from '../database/transaction.js';
import { changeOrderStatus } from '../orders/changeOrderStatus.js';
import { lockOrder } from '../orders/queries.js';
import { findActiveAttempt, listExpiredOrderIds } from './queries.js';

const MAX_ORDERS_PER_RUN = 2000;

function expireOrder(context, orderId) {
  return runInTransaction(context.pool, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (!isAwaitingOnlinePayment(order) || (await findActiveAttempt(transaction, orderId))) return;
    await changeOrderStatus(context, transaction, order, {
      status: 'cancelled',
      note: "Payment wasn't completed in time.",
    });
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
