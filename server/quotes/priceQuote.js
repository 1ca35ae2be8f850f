import { applyDestinationVat } from '@hobandhatch/domain/basketTotals.js';
import { calculateTotals } from '@hobandhatch/domain/money.js';
import { hasExpiryPassed } from '@hobandhatch/domain/quotes.js';
import { changeRequestStatus, getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { ApiError } from '../http/errors/ApiError.js';
import { createResourceOnce } from '../idempotency/createResourceOnce.js';
import { getSettings } from '../settings/queries.js';
import { updateQuotePrices } from './queries.js';
import { quoteType } from './quoteType.js';

/** Sets the prices of a quote and emails the customer. `unitPricesPence` holds one ex-VAT price per line. */
export function priceQuote(
  context,
  { id, staffId, idempotencyKey },
  { unitPricesPence, deliveryPence, expiresAt, note },
) {
  return createResourceOnce(context.pool, idempotencyKey, async (transaction) => {
    const quote = await getLockedRequest(transaction, quoteType, { id, staffId });
    // The quote's PDF and the invoice for its order both name the seller.
    const { seller } = await getSettings(transaction, ['seller']);
    if (!seller) throw new ApiError('seller_not_configured');
    if (hasExpiryPassed(expiresAt, context.clock.now()))
      throw new ApiError('quote_expiry_in_past', { expiresAt });
    if (unitPricesPence.length !== quote.lines.length) {
      throw new ApiError('quote_prices_incomplete', {
        lineCount: quote.lines.length,
        priceCount: unitPricesPence.length,
      });
    }
    const lines = applyDestinationVat(quote.lines, quote.postcode).map((line, index) => ({
      ...line,
      unitExVatPence: unitPricesPence[index],
    }));
    const pricedQuote = { ...quote, lines, totals: calculateTotals(lines, deliveryPence), expiresAt };
    await changeRequestStatus(context, transaction, quoteType, pricedQuote, {
      status: 'priced',
      note,
      staffId,
    });
    await updateQuotePrices(transaction, pricedQuote);
  });
}
