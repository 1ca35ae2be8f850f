import {
  allocateStock,
  listStockNeeds,
  mapStockItems,
} from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { countBackorderDays } from '@hobandhatch/domain/sales/quotes.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';

/** The stock of a family is the sum of its variants', and cannot be reserved. */
function clearFamilyStock(product) {
  return product.variants.length > 0 ? { ...product, stock: 0, depotStock: {} } : product;
}

/**
 * Checks the stored `lines` of a quote or order against the stock of `depotId`, or of the warehouse for delivery.
 * The optional `stockExpectedOn` is the stock date of their quote.
 * Returns the `lines` with today's `backorderDays`, the `shortages` that stop the sale, each
 * `{ sku, requiredQty, availableQty }`, and the `stockItemsById` and `deliverySettings` that it read.
 */
export async function checkLineStock(database, { lines, depotId, stockExpectedOn, now }) {
  const { products, deliverySettings } = await getPricingData(database, {
    lines: lines.flatMap(listStockNeeds),
    now,
  });
  const backorderDays = countBackorderDays(deliverySettings, stockExpectedOn, now);
  const source = { fulfilment: depotId ? 'collect' : 'delivery', depotId, backorderDays };
  const stockItemsById = mapStockItems(products.map(clearFamilyStock));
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
