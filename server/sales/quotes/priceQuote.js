import { applyDestinationVat } from '@hobandhatch/domain/sales/basketTotals.js';
import { calculateTotals } from '@hobandhatch/domain/platform/money.js';
import { hasExpiryPassed } from '@hobandhatch/domain/sales/quotes.js';
import { changeRequestStatus, getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { getSettings } from '../../shop/settings/queries.js';
import { updateQuotePrices } from './queries.js';
import { quoteType } from './quoteType.js';

function applyPrices(quote, { unitPricesPence, deliveryPence, expiresAt }) {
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
  const totals = calculateTotals(lines, deliveryPence);
  // Collection would make the total zero, which no payment provider charges.
  if (totals.subtotal === 0) throw new ApiError('quote_subtotal_zero');
  return { ...quote, lines, totals, expiresAt };
}

/**
 * Sets the prices of a quote and emails the customer.
 * `pricing` is `{ unitPricesPence, deliveryPence, expiresAt, note? }`, with one ex-VAT unit price per line.
 */
export function priceQuote(context, { id, staffId, idempotencyKey }, pricing) {
  const { expiresAt, note } = pricing;
  return createResourceOnce(context.pool, idempotencyKey, async (transaction) => {
    const quote = applyPrices(await getLockedRequest(transaction, quoteType, { id, staffId }), pricing);
    if (hasExpiryPassed(expiresAt, context.clock.now())) {
      throw new ApiError('quote_expiry_in_past', { expiresAt });
    }
    // The quote's PDF and the invoice for its order both name the seller.
    const { seller } = await getSettings(transaction, ['seller']);
    if (!seller) throw new ApiError('seller_not_configured');

    await changeRequestStatus(context, transaction, quoteType, quote, { status: 'priced', note, staffId });
    await updateQuotePrices(transaction, quote);
  });
}
