/** A change `{ kind, message }` tells the customer why a line cannot be ordered as they saw it. */
import { formatPence } from '../platform/money.js';

export const UNKNOWN_PRODUCT_CHANGE = { kind: 'unavailable', message: 'This item is no longer available.' };

/** Returns the change that prevents the sale of a configured item at any price, if there is one. */
export function findBlockingChange(product, { problems }) {
  if (product.isDiscontinued) {
    return { kind: 'unavailable', message: `${product.title} has been discontinued.` };
  }
  if (problems.length > 0) {
    return { kind: 'selection', message: problems.map((problem) => problem.message).join(' '), problems };
  }
}

export function findQuoteOnlyChange({ title, unitExVatPence }) {
  if (unitExVatPence === null) return { kind: 'unavailable', message: `${title} is sold by quote only.` };
}

export function findPriceChange({ title, unitExVatPence }, previousUnitExVatPence) {
  if (previousUnitExVatPence == null || previousUnitExVatPence === unitExVatPence) return undefined;
  const message = `The price of ${title} has changed from ${formatPence(previousUnitExVatPence)} to ${formatPence(unitExVatPence)} ex VAT.`;
  return { kind: 'price', message, previousUnitExVatPence };
}

/** Returns the change that prevents the collection of a configured item from any depot, if there is one. */
export function findCollectionChange({ stockItems, deliveryOnlyLabels: [deliveryOnlyLabel] }) {
  const unstockedItem = stockItems.find(({ product }) => product.isMadeToOrder);
  if (unstockedItem) {
    const message = `${unstockedItem.product.title} is made to order, for delivery only.`;
    return { kind: 'stock', message, availableQty: 0 };
  }
  if (deliveryOnlyLabel) {
    return { kind: 'selection', message: `${deliveryOnlyLabel} is only available with delivery.` };
  }
}

/** A variant is named with its choices, because a sibling with the same title may be in stock. */
function formatItemName({ title, choiceIds = [] }, { selections }) {
  const labels = selections.filter(
    ({ choiceId, label }) => choiceIds.includes(choiceId) && !title.includes(label),
  );
  return labels.length > 0 ? `${title} (${labels.map(({ label }) => label).join(', ')})` : title;
}

/** Describes a shortage of `line`, from `allocateStock`. */
export function buildStockChange({ item, availableQty }, line, fulfilment) {
  const name = formatItemName(item, line);
  const location = fulfilment === 'collect' ? 'at this depot' : 'for delivery';
  const message =
    availableQty === 0
      ? `${name} is out of stock ${location}.`
      : `Only ${availableQty} of ${name} left ${location}.`;
  return { kind: 'stock', message, availableQty, stockItemId: item.id };
}
