/** SQL conditions on a row of `orders`, derived from the table of payment methods. */
import { listPaymentMethods } from '@hobandhatch/domain/orders/paymentMethods.js';
import pg from 'pg';

function buildMethodCondition(predicate) {
  return `payment_method IN (${listPaymentMethods(predicate).map(pg.escapeLiteral).join(', ')})`;
}

export const IS_ON_ACCOUNT = buildMethodCondition(({ isOnAccount }) => isOnAccount);

/** The SQL form of `isAwaitingOnlinePayment`. */
export const IS_AWAITING_ONLINE_PAYMENT = `(orders.status = 'pending' AND ${buildMethodCondition(({ isOnline }) => isOnline)})`;
