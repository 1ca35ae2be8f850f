import { isAwaitingHandover } from '@hobandhatch/domain/orders/orderStatus.js';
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

function describeWarranty({ fulfilment }, { warrantyMonths, warrantyEndsOn }) {
  if (!warrantyEndsOn) {
    const start = fulfilment === 'collect' ? 'collection' : 'delivery';
    return { text: warrantyMonths && `${warrantyMonths}-month warranty from ${start}`, tone: 'secondary' };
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
    isSupplied && isAwaitingHandover(order) && line.backorderDays && { text: 'Back-ordered', tone: 'info' },
    isSupplied && describeWarranty(order, line),
  ].filter((note) => note?.text);
}
