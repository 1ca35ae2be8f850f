/** A stock item is a product, a variant or a linked product: whatever has a stock level of its own. */
import { WAREHOUSE_ID } from '../shop/depots.js';
import { listChoices } from './options/model/selections.js';
import { inheritFields } from './options/model/variants.js';

/** Returns the id of the main stock item of `line`: its variant, or else its product. */
export function getLineItemId({ variantId, productId }) {
  return variantId ?? productId;
}

/** Returns `{ productId, qty }` for each stock item that `line` takes from stock. */
export function listStockNeeds(line) {
  const { qty, isMadeToOrder, components = [] } = line;
  return [{ productId: getLineItemId(line), qty, isMadeToOrder }, ...components].filter(
    (need) => !need.isMadeToOrder,
  );
}

/** Returns a Map from `productId` to the `qty` summed over `items`. */
export function sumQuantitiesByProduct(items) {
  const quantities = new Map();
  for (const { productId, qty } of items) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

/** Returns a Map from id of every stock item of the assembled `products`. */
export function mapStockItems(products) {
  const items = products.flatMap((product) => [
    product,
    ...product.variants.map((variant) => inheritFields(product, variant)),
    ...listChoices(product).flatMap(({ choice }) => choice.linkedProduct ?? []),
  ]);
  return new Map(items.map((item) => [item.id, item]));
}

function createStockReader({ depotId, stockLevels = [] }) {
  const levels = stockLevels.filter(({ locationId }) => locationId === (depotId ?? WAREHOUSE_ID));
  const quantitiesById = new Map(levels.map(({ productId, availableQty }) => [productId, availableQty]));
  return (item) => quantitiesById.get(item.id) ?? (depotId ? (item.depotStock[depotId] ?? 0) : item.stock);
}

/**
 * Compares the demand of `lines`, summed, with the stock of `itemsById`.
 * `source` is `{ fulfilment, depotId?, stockLevels?, backorderDays? }`. Without `depotId` the stock is the warehouse's.
 * `stockLevels`, a list of `{ productId, locationId, availableQty }`, overrides the figures of the items.
 * With `backorderDays`, any item can be back-ordered, and waits at least that long.
 * Returns `{ shortages, backorderDays? }` for each line. A shortage `{ item, requiredQty, availableQty }` stops its sale.
 */
export function allocateStock(lines, itemsById, source) {
  const needsByLine = lines.map(listStockNeeds);
  const demand = sumQuantitiesByProduct([].concat(...needsByLine));
  const getAvailableQty = createStockReader(source);
  const getBackorderDays = ({ item }) => Math.max(item.backorderDays ?? 0, source.backorderDays ?? 0);
  const isBackordered = (shortfall) => source.fulfilment === 'delivery' && getBackorderDays(shortfall) > 0;
  return needsByLine.map((needs) => {
    const shortfalls = needs
      .map(({ productId }) => itemsById.get(productId))
      .map((item) => ({ item, requiredQty: demand.get(item.id), availableQty: getAvailableQty(item) }))
      .filter(({ requiredQty, availableQty }) => requiredQty > availableQty);
    const backorderDays = Math.max(0, ...shortfalls.filter(isBackordered).map(getBackorderDays));
    return {
      shortages: shortfalls.filter((shortfall) => !isBackordered(shortfall)),
      backorderDays: backorderDays || undefined,
    };
  });
}
