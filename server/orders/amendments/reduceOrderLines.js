import { getStockDemand, setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { calculateTotals, calculateVatBreakdown } from '@hobandhatch/domain/platform/money.js';
import { releaseStock } from '../../catalogue/stock/reservations.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { updateSiteWarnings, updateTotals } from '../amendmentQueries.js';
import { replaceOrderLines, updateRemainingQuantities } from '../lines/queries.js';
import { assertAmendable } from './announceAmendment.js';

function listRemovedLines(order, quantities) {
  return [...quantities].map(([lineId, qty]) => {
    const line = order.lines.find((candidate) => candidate.lineId === lineId);
    const { remainingQty = 0, title = 'that item' } = line ?? {};
    if (qty > remainingQty) throw new ApiError('removal_exceeds_line', { lineId, title, qty, remainingQty });
    return setLineQuantity(line, qty);
  });
}

/** An order without an invoice becomes an order for `lines`, with the same delivery charge. Returns its totals. */
async function rewriteOrder(transaction, order, lines) {
  const { delivery } = order.totals;
  await replaceOrderLines(transaction, order.id, lines);
  const totals = calculateTotals(lines, delivery);
  await updateTotals(transaction, order.id, { totals, vatBreakdown: calculateVatBreakdown(lines, delivery) });
  const findNewIndex = (lineIndex) =>
    lines.findIndex(({ lineId }) => lineId === order.lines[lineIndex].lineId);
  const siteWarnings = order.siteWarnings
    .map((warning) => ({ ...warning, lineIndex: findNewIndex(warning.lineIndex) }))
    .filter(({ lineIndex }) => lineIndex >= 0);
  await updateSiteWarnings(transaction, order.id, siteWarnings);
  return totals;
}

/**
 * Takes `quantities`, a Map from `lineId`, off the locked `order`, and puts them and their components back on sale.
 * Returns the `removedLines`, and `keptQuantities`, a Map from every `lineId`.
 * The caller credits an invoiced order. Any other has `newTotals`.
 */
export async function reduceOrderLines(transaction, order, { quantities, isInvoiced }) {
  assertAmendable(order);
  const removedLines = listRemovedLines(order, quantities);
  const lines = order.lines.map((line) => ({
    ...line,
    remainingQty: line.remainingQty - (quantities.get(line.lineId) ?? 0),
  }));
  const keptLines = listRemainingLines(lines);
  if (keptLines.length === 0) throw new ApiError('full_credit_needs_cancellation', { status: order.status });

  const keptQuantities = new Map(lines.map((line) => [line.lineId, line.remainingQty]));
  await releaseStock(transaction, { orderId: order.id, quantities: getStockDemand(removedLines) });
  if (!isInvoiced)
    return { removedLines, keptQuantities, newTotals: await rewriteOrder(transaction, order, keptLines) };
  await updateRemainingQuantities(transaction, order.id, keptQuantities);
  return { removedLines, keptQuantities };
}
