import { priceLines, resolveVariantLines } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { deductLines, mergeIdenticalLines } from '@hobandhatch/domain/sales/basketEdits.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';
import { claimUndeductedOrders } from '../../orders/basketDeductionQueries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { lockBasket, updateBasket } from './queries.js';

const RETAINED_EDIT_ID_COUNT = 100;

async function writeNextVersion(transaction, user, basket, { lines, editIds = [] }) {
  const appliedEditIds = [...basket.appliedEditIds.slice(-RETAINED_EDIT_ID_COUNT), ...editIds];
  const nextBasket = { version: basket.version + 1, lines, appliedEditIds };
  await updateBasket(transaction, user.id, nextBasket);
  return nextBasket;
}

/**
 * Locks the basket and deducts the orders placed since its last use. Doing that here removes a purchase exactly
 * once, whichever device asks first and even if the paying device never learns the result.
 */
async function lockCurrentBasket({ clock }, transaction, user) {
  const basket = await lockBasket(transaction, user.id);
  const orders = await claimUndeductedOrders(transaction, user.id, basket.version + 1);
  if (orders.length === 0) return basket;
  const purchasedLines = orders.flatMap((order) => order.lines);
  // Either side may name a product that has since joined a family.
  const { products } = await getPricingData(transaction, { lines: purchasedLines, now: clock.now() });
  const basketLines = mergeIdenticalLines(resolveVariantLines(basket.lines, products));
  return writeNextVersion(transaction, user, basket, {
    lines: deductLines(basketLines, resolveVariantLines(purchasedLines, products)),
  });
}

/** Adds current titles and labels. A line keeps the price that the customer saw, so that a change is marked. */
async function presentBasket({ pool, clock }, basket) {
  if (basket.lines.length === 0) return basket;
  const { products } = await getPricingData(pool, { lines: basket.lines, now: clock.now() });
  const { lines: pricedLines } = priceLines(basket.lines, products, { fulfilment: 'delivery' });
  const lines = pricedLines.map(({ requestedLineKey, ...line }, index) => ({
    ...line,
    unitExVatPence: basket.lines[index].unitExVatPence ?? line.unitExVatPence,
  }));
  return { ...basket, lines: mergeIdenticalLines(lines) };
}

export async function readBasket(context, user) {
  const basket = await runInTransaction(context.pool, (transaction) =>
    lockCurrentBasket(context, transaction, user),
  );
  return presentBasket(context, basket);
}

/** Replaces the lines, unless `version` is stale or one of `editIds` has been applied already. */
export async function saveBasket(context, user, { version, lines, editIds }) {
  const { isConflict, ...storedBasket } = await runInTransaction(context.pool, async (transaction) => {
    const basket = await lockCurrentBasket(context, transaction, user);
    const appliedEditIds = new Set(basket.appliedEditIds);
    if (basket.version !== version || editIds.some((editId) => appliedEditIds.has(editId))) {
      return { ...basket, isConflict: true };
    }
    return writeNextVersion(transaction, user, basket, { lines, editIds });
  });
  const basket = await presentBasket(context, storedBasket);
  if (isConflict) throw new ApiError('basket_conflict', basket);
  return basket;
}
