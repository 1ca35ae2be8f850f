import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { formatShortWarranty } from '@hobandhatch/domain/catalogue/summaryFacts.js';
import { formatDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';

export function hasDatePassed(isoDate) {
  return toUkTime(isoDate).endOf('day') <= Date.now();
}

export function describeRemovedUnits({ qty, remainingQty = qty }) {
  if (remainingQty === qty) return undefined;
  return remainingQty === 0
    ? 'Removed from the order'
    : `${qty - remainingQty} removed from the order, leaving ${remainingQty}`;
}

/** True until the back-ordered goods of `line` are on hand. An order that release 1.0.0 cached has no `awaitedItemIds`. */
export function isAwaitingStock({ awaitedItemIds = [] }, line) {
  return line.backorderDays > 0 && awaitedItemIds.some((itemId) => getStockDemand([line]).has(itemId));
}

function describeWarranty({ fulfilment }, { warrantyMonths, warrantyEndsOn }) {
  if (!warrantyEndsOn) {
    const start = fulfilment === 'collect' ? 'collection' : 'delivery';
    return {
      text: warrantyMonths && `${formatShortWarranty(warrantyMonths)} from ${start}`,
      tone: 'secondary',
    };
  }
  return hasDatePassed(warrantyEndsOn)
    ? { text: `Warranty ended on ${formatDate(warrantyEndsOn)}`, tone: 'secondary' }
    : { text: `Warranty until ${formatDate(warrantyEndsOn)}`, tone: 'success' };
}

/** Returns the `{ text, tone }` of each fact about a `line` of `order` that its price and choices leave out. */
export function listLineNotes(order, line) {
  const isSupplied = order.status !== 'cancelled' && line.remainingQty !== 0;
  return [
    { text: describeRemovedUnits(line), tone: 'warning' },
    isSupplied && isAwaitingStock(order, line) && { text: 'Back-ordered', tone: 'info' },
    isSupplied && describeWarranty(order, line),
  ].filter((note) => note?.text);
}
