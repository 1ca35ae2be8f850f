import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { MAX_UNPAID_ORDERS } from '@hobandhatch/domain/platform/limits.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { summarizeUnpaidOrders } from './queries.js';

export const MAX_UNPAID_TOTAL_PENCE = 25_000_000;

/**
 * Limits what an account can reserve without paying. The caller has locked the account and cancelled the order that
 * the new `order` replaces. Staff have agreed the value of a quote, so it does not count.
 */
export async function assertWithinUnpaidLimits(transaction, { userId, paymentMethod, quoteId, totals }) {
  const { onlineOrderCount, unpaidTotalPence } = await summarizeUnpaidOrders(transaction, userId);
  if (PAYMENT_METHODS[paymentMethod].isOnline && onlineOrderCount >= MAX_UNPAID_ORDERS) {
    throw new ApiError('too_many_unpaid_orders', { limit: MAX_UNPAID_ORDERS });
  }
  if (!quoteId && unpaidTotalPence + totals.total > MAX_UNPAID_TOTAL_PENCE) {
    throw new ApiError('unpaid_total_too_high', { limitPence: MAX_UNPAID_TOTAL_PENCE, unpaidTotalPence });
  }
}
