/**
 * `pricing` is `{ lines, deliveryPence, expiresAt, stockExpectedOn?, note? }`. It has a `{ unitExVatPence, qty? }`
 * for each line of the quote. A `qty` of 0 removes the line, which then needs no price.
 */
import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { calculateTotals } from '@hobandhatch/domain/platform/money.js';
import { applyDestinationVat } from '@hobandhatch/domain/sales/basketTotals.js';
import { hasExpiryPassed, isValidStockDate } from '@hobandhatch/domain/sales/quotes.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { getSettings } from '../../shop/settings/queries.js';
import { rebuildLines } from '../customerRequests/rebuildLines.js';
import {
  assertTransition,
  changeRequestStatus,
  runRequestAction,
} from '../customerRequests/requestLifecycle.js';
import { updateQuotePrices } from './queries.js';
import { quoteType } from './quoteType.js';

function applyLinePrices({ lines, changes }, linePrices) {
  const isKept = (index) => linePrices[index]?.qty !== 0;
  const keptChanges = changes.filter(({ lineIndex }) => isKept(lineIndex));
  if (keptChanges.length > 0) throw new ApiError('lines_not_quotable', { changes: keptChanges });
  return lines.flatMap((line, lineIndex) => {
    if (!isKept(lineIndex)) return [];
    const { unitExVatPence, qty = line.qty } = linePrices[lineIndex] ?? {};
    if (unitExVatPence === undefined) throw new ApiError('quote_prices_incomplete', { lineIndex });
    return { ...setLineQuantity(line, qty), unitExVatPence };
  });
}

/** Returns `quote` as `pricing` would leave it, or throws why it cannot be sent. It stores nothing. */
export async function buildPricedQuote({ clock }, database, quote, pricing) {
  const { deliveryPence, expiresAt, stockExpectedOn = null } = pricing;
  const now = clock.now();
  assertTransition(quoteType, quote, 'priced');
  const pricedLines = applyLinePrices(await rebuildLines(database, quote.lines, now), pricing.lines);
  const lines = applyDestinationVat(pricedLines, quote.postcode);
  const totals = calculateTotals(lines, deliveryPence);
  // Collection would make the total zero, which no payment provider charges.
  if (totals.subtotal === 0) throw new ApiError('quote_subtotal_zero');
  if (hasExpiryPassed(expiresAt, now)) throw new ApiError('quote_expiry_in_past', { expiresAt });
  if (stockExpectedOn && !isValidStockDate(stockExpectedOn, now)) {
    throw new ApiError('quote_stock_date_invalid', { stockExpectedOn });
  }
  // The quote's PDF and the invoice for its order both name the seller.
  const { seller } = await getSettings(database, ['seller']);
  if (!seller) throw new ApiError('seller_not_configured');
  return { ...quote, lines, totals, expiresAt, stockExpectedOn };
}

/** Applies `pricing` to the quote of `action` (see `runRequestAction`), and emails the customer. */
export function priceQuote(context, action, pricing) {
  return runRequestAction(context, quoteType, action, async (transaction, storedQuote) => {
    const quote = await buildPricedQuote(context, transaction, storedQuote, pricing);
    const change = { status: 'priced', note: pricing.note, staffId: action.staffId };
    await changeRequestStatus(context, transaction, quoteType, quote, change);
    await updateQuotePrices(transaction, quote);
  });
}
