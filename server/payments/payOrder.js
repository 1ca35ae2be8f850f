import { CURRENCY } from '@hobandhatch/domain/money.js';
import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orderStatus.js';
import { findCard } from '../cards/queries.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError, requireFound } from '../http/errors/ApiError.js';
import { claimIdempotencyKey } from '../idempotency/idempotencyKeys.js';
import { changeOrderStatus } from '../orders/changeOrderStatus.js';
import { lockOrder } from '../orders/queries.js';
import { getPaymentProvider } from './paymentProvider.js';
import { findActiveAttempt, findAttempt, insertAttempt, updateAttemptResult } from './queries.js';

/** Commits an attempt, charges the card outside any transaction, and returns the settled attempt. */
export async function payOrder(context, { user, orderId, cardId, idempotencyKey }) {
  const { pool, clock } = context;
  const provider = getPaymentProvider(context, 'card');
  const card = requireFound(await findCard(pool, user.id, cardId), { cardId });
  const { attemptId, payableOrder } = await runInTransaction(pool, async (transaction) => {
    const { resourceId, isRepeat } = await claimIdempotencyKey(transaction, idempotencyKey);
    if (isRepeat) return { attemptId: resourceId };
    const order = await lockOrder(transaction, orderId);
    requireFound(order?.userId === user.id, { orderId });
    if (!isAwaitingOnlinePayment(order) || order.paymentDeadline <= clock.now())
      throw new ApiError('order_not_payable');
    if (await findActiveAttempt(transaction, orderId)) throw new ApiError('payment_in_progress');
    await insertAttempt(transaction, { id: resourceId, order, card, createdAt: clock.now() });
    return { attemptId: resourceId, payableOrder: order };
  });

  if (payableOrder) {
    const payment = await provider.createPayment({
      attemptId,
      method: 'card',
      orderId,
      orderNumber: payableOrder.number,
      amountPence: payableOrder.totals.total,
      currency: CURRENCY,
      cardToken: card.processorRef,
    });
    await runInTransaction(pool, async (transaction) => {
      const order = await lockOrder(transaction, orderId);
      await updateAttemptResult(transaction, attemptId, payment);
      if (payment.status === 'succeeded')
        await changeOrderStatus(context, transaction, order, { status: 'paid' });
    });
  }
  return findAttempt(pool, attemptId);
}
