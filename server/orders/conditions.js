/** SQL conditions on a row of `orders`. */
import { listPaymentMethods } from '@hobandhatch/domain/orders/paymentMethods.js';
import pg from 'pg';
import { UNCREDITED_PENCE_EXPRESSION } from './invoices/queries.js';

function buildMethodCondition(predicate) {
  return `payment_method IN (${listPaymentMethods(predicate).map(pg.escapeLiteral).join(', ')})`;
}

export const IS_ON_ACCOUNT = buildMethodCondition(({ isOnAccount }) => isOnAccount);

/** A purchase order whose invoice is neither paid nor credited in full. */
export const IS_UNPAID_ON_ACCOUNT = `(${IS_ON_ACCOUNT} AND paid_on IS NULL
  AND orders.status NOT IN ('pending', 'cancelled') AND ${UNCREDITED_PENCE_EXPRESSION} > 0)`;

/** The SQL form of `isAwaitingOnlinePayment`. */
export const IS_AWAITING_ONLINE_PAYMENT = `(orders.status = 'pending' AND ${buildMethodCondition(({ isOnline }) => isOnline)})`;

/** The FROM and WHERE of the open payment reviews about money that has left the shop, or may. It has `order_id`. */
export const HOLDING_REVIEWS_SOURCE = `payment_reviews JOIN payment_attempts ON payment_attempts.id = attempt_id
  WHERE kind IN ('reversal', 'externalRefund', 'dispute') AND payment_reviews.status = 'open'`;
