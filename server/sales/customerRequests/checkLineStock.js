import {
  allocateStock,
  listStockNeeds,
  mapStockItems,
} from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';

/**
 * Checks the stored `lines` of a quote or order against the stock of `depotId`, or of the warehouse for delivery.
 * Returns the `lines` with today's `backorderDays`, the `shortages` that stop the sale, each
 * `{ sku, requiredQty, availableQty }`, and the `stockItemsById` and `deliverySettings` that it read.
 */
export async function checkLineStock(database, { lines, depotId, now }) {
  const { products, deliverySettings } = await getPricingData(database, {
    lines: lines.flatMap(listStockNeeds),
    now,
  });
  const source = { fulfilment: depotId ? 'collect' : 'delivery', depotId };
  const stockItemsById = mapStockItems(products);
  const allocations = allocateStock(lines, stockItemsById, source);
  const shortageEntries = allocations
    .flatMap(({ shortages }) => shortages)
    .map(({ item: { sku }, ...quantities }) => [sku, { sku, ...quantities }]);
  return {
    lines: lines.map((line, index) => ({ ...line, backorderDays: allocations[index].backorderDays })),
    shortages: [...new Map(shortageEntries).values()],
    stockItemsById,
    deliverySettings,
  };
}
