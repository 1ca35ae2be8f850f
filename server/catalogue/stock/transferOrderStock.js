import { adjustStockLevels } from './counts.js';
import { releaseStock, reserveStock } from './reservations.js';

/** Returns the entries of the Map `quantities` that differ in `otherQuantities`. */
function filterChanged(quantities, otherQuantities) {
  return new Map(
    [...quantities].filter(([productId, quantity]) => otherQuantities.get(productId) !== quantity),
  );
}

/** An adjustment of zero locks its level, and creates it at a depot that has never held the item. */
function listTransferAdjustments({ locationId, hasDeparted, previousQuantities, quantities }) {
  return [...new Set([...previousQuantities.keys(), ...quantities.keys()])].map((productId) => {
    const addedQuantity = Math.max(
      0,
      (quantities.get(productId) ?? 0) - (previousQuantities.get(productId) ?? 0),
    );
    return { productId, locationId, quantityDelta: hasDeparted ? -addedQuantity : 0 };
  });
}

function sumAdjustments(adjustments) {
  const sumsByLevel = new Map();
  for (const adjustment of adjustments) {
    const key = adjustment.productId + adjustment.locationId;
    const quantityDelta = adjustment.quantityDelta + (sumsByLevel.get(key)?.quantityDelta ?? 0);
    sumsByLevel.set(key, { ...adjustment, quantityDelta });
  }
  return [...sumsByLevel.values()];
}

/**
 * Changes the stock items that orders take, even to ones that are not on hand, for which they then wait in turn.
 * A transfer is `{ orderId, locationId, hasDeparted, previousQuantities, quantities }`. One that has departed is deducted.
 * `countAdjustments` (see `adjustStockLevels`) are applied first, under the same locks.
 */
export async function transferOrderStock(transaction, transfers, countAdjustments = []) {
  const adjustments = [...countAdjustments, ...transfers.flatMap(listTransferAdjustments)];
  await adjustStockLevels(transaction, sumAdjustments(adjustments));
  for (const { orderId, locationId, hasDeparted, previousQuantities, quantities } of transfers) {
    if (hasDeparted) continue;
    await releaseStock(transaction, { orderId, quantities: filterChanged(previousQuantities, quantities) });
    await reserveStock(transaction, {
      orderId,
      locationId,
      quantities: filterChanged(quantities, previousQuantities),
    });
  }
}
