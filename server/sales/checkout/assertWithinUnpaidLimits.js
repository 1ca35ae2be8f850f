import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { MAX_UNPAID_ORDERS } from '@hobandhatch/domain/platform/limits.js';
import { ApiError } from '../../platform/http/ApiError.js';

export const MAX_UNPAID_TOTAL_PENCE = 25_000_000;

/**
 * Limits what an account can reserve without paying, given a new order and the result of `summarizeUnpaidOrders`.
 * Staff have agreed the value of a quote, so it does not count.
 */
export function assertWithinUnpaidLimits(
  { paymentMethod, quoteId, totals },
  { onlineOrderCount, unpaidTotalPence },
) {
  if (PAYMENT_METHODS[paymentMethod].isOnline && onlineOrderCount >= MAX_UNPAID_ORDERS) {
    throw new ApiError('too_many_unpaid_orders', { limit: MAX_UNPAID_ORDERS });
  }
  if (!quoteId && unpaidTotalPence + totals.total > MAX_UNPAID_TOTAL_PENCE) {
    throw new ApiError('unpaid_total_too_high', { limitPence: MAX_UNPAID_TOTAL_PENCE, unpaidTotalPence });
  }
}
