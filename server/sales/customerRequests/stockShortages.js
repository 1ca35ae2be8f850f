import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';

/** Returns `{ sku, requiredQty, availableQty }` for each of `products` whose stock does not cover `lines`. */
export function listStockShortages(lines, products) {
  const demand = getStockDemand(lines);
  return products
    .map(({ id, sku, stock }) => ({ sku, requiredQty: demand.get(id) ?? 0, availableQty: stock }))
    .filter(({ requiredQty, availableQty }) => requiredQty > availableQty);
}

export function describeStockShortages(shortages) {
  return shortages
    .map(({ sku, requiredQty, availableQty }) => `${sku} needs ${requiredQty} and has ${availableQty}`)
    .join('; ');
}
