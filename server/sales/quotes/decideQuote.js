import { hasExpiryPassed, OPEN_QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { changeRequestStatus, getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { quoteType } from './quoteType.js';

/** Throws unless the prices of `quote` hold at `now`. */
export function assertQuoteIsOpen({ status, expiresAt }, now) {
  const hasOpenStatus = OPEN_QUOTE_STATUSES.includes(status);
  if (status === 'expired' || (hasOpenStatus && hasExpiryPassed(expiresAt, now))) {
    throw new ApiError('quote_expired', { expiresAt });
  }
  if (!hasOpenStatus) throw new ApiError('quote_not_open', { status });
}

/**
 * Accepts the customer's quote and returns it, locked. A repeat changes nothing.
 * The optional `expectedTotalPence` is the total that the customer saw, which staff may have changed since.
 */
export async function acceptQuote(context, transaction, { id, userId, expectedTotalPence }) {
  const quote = await getLockedRequest(transaction, quoteType, { id, userId });
  assertQuoteIsOpen(quote, context.clock.now());
  if (expectedTotalPence !== undefined && expectedTotalPence !== quote.totalPence) {
    throw new ApiError('quote_repriced', { expectedTotalPence, totalPence: quote.totalPence });
  }
  const status = 'accepted';
  if (quote.status !== status) await changeRequestStatus(context, transaction, quoteType, quote, { status });
  return { ...quote, status };
}
