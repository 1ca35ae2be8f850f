import { pluralizeNoun } from '../../platform/wording.js';
import { listLinkedItems } from './buildItem.js';
import { getCollectionStock } from './model/getCollectionStock.js';
import { listSelectedChoices } from './model/selections.js';
import { hasVariants, listMatchingVariants } from './model/variantMatching.js';

/** From the best to the worst. */
const DELIVERY_STATES = ['inStock', 'madeToOrder', 'backorder', 'soldOut'];
const SOLD_OUT_STATUS = { delivery: 'soldOut', availableQty: 0, backorderDays: null, depotQuantities: {} };

function compareDelivery(left, right) {
  return (
    DELIVERY_STATES.indexOf(left.delivery) - DELIVERY_STATES.indexOf(right.delivery) ||
    left.backorderDays - right.backorderDays ||
    right.availableQty - left.availableQty
  );
}

/**
 * Returns the stock status of `lineQty` units that each take `qty` of the stock item `product`:
 * - `delivery`: inStock, madeToOrder, backorder (with `backorderDays`) or soldOut;
 * - `availableQty`: how many the warehouse can supply now, or null when stock sets no limit;
 * - `depotQuantities`: how many each depot can supply, for those that can supply `lineQty`.
 */
export function calculateStockStatus({ product, qty }, lineQty) {
  if (product.isMadeToOrder) return { ...SOLD_OUT_STATUS, delivery: 'madeToOrder', availableQty: null };
  const status = {
    ...SOLD_OUT_STATUS,
    availableQty: Math.floor((product.stock ?? 0) / qty),
    depotQuantities: {},
  };
  for (const [depotId, stock] of Object.entries(product.depotStock ?? {})) {
    if (stock >= qty * lineQty) status.depotQuantities[depotId] = Math.floor(stock / qty);
  }
  if (status.availableQty >= lineQty) return { ...status, delivery: 'inStock' };
  return product.backorderDays == null
    ? status
    : { ...status, delivery: 'backorder', backorderDays: product.backorderDays };
}

const statusesByProduct = new WeakMap();

/** Each tap reads a variant's status once for each of its choices, so the statuses are cached per product. */
function getVariantStatuses(product, lineQty) {
  if (statusesByProduct.get(product)?.lineQty !== lineQty) {
    const { isMadeToOrder, backorderDays } = product;
    const getStatus = (variant) =>
      calculateStockStatus({ product: { isMadeToOrder, backorderDays, ...variant }, qty: 1 }, lineQty);
    const statuses = new Map(product.variants.map((variant) => [variant, getStatus(variant)]));
    statusesByProduct.set(product, { lineQty, statuses });
  }
  return statusesByProduct.get(product).statuses;
}

/** Returns the status of whichever of `variants` can be had soonest, with every depot that holds one of them. */
export function getBestVariantStatus(product, variants, lineQty) {
  const statuses = getVariantStatuses(product, lineQty);
  const depotQuantities = {};
  let best = SOLD_OUT_STATUS;
  for (const variant of variants) {
    if (variant.isDiscontinued) continue;
    const status = statuses.get(variant);
    if (compareDelivery(status, best) < 0) best = status;
    for (const depotId in status.depotQuantities)
      depotQuantities[depotId] = Math.max(depotQuantities[depotId] ?? 0, status.depotQuantities[depotId]);
  }
  return { ...best, depotQuantities };
}

/** An order ships complete, so it waits for its latest part, and a depot must hold every part. */
function combineStatuses(statuses) {
  const limits = statuses.flatMap(({ availableQty }) => availableQty ?? []);
  const depotEntries = Object.keys(statuses[0].depotQuantities)
    .map((depotId) => [
      depotId,
      Math.min(...statuses.map(({ depotQuantities }) => depotQuantities[depotId] ?? 0)),
    ])
    .filter(([, quantity]) => quantity > 0);
  return {
    ...[...statuses].sort(compareDelivery).at(-1),
    availableQty: limits.length > 0 ? Math.min(...limits) : null,
    depotQuantities: Object.fromEntries(depotEntries),
  };
}

/** Returns the status (see `calculateStockStatus`) of `lineQty` of the item as configured, with its components. */
export function getItemStockStatus(product, selections, lineQty = 1) {
  const chosen = listSelectedChoices(product, selections);
  const mainStatus = hasVariants(product)
    ? getBestVariantStatus(product, listMatchingVariants(product, chosen), lineQty)
    : calculateStockStatus({ product, qty: 1 }, lineQty);
  const status = combineStatuses([
    mainStatus,
    ...listLinkedItems(chosen).map((item) => calculateStockStatus(item, lineQty)),
  ]);
  return chosen.some(({ choice }) => choice.isDeliveryOnly) ? { ...status, depotQuantities: {} } : status;
}

/** Returns the input of `getSaleState` for one configured `item`, in place of that of its whole product. */
export function getSaleFields(product, item) {
  const { delivery, availableQty, backorderDays, depotQuantities } = getItemStockStatus(
    product,
    item.selections,
  );
  const isQuoteOnly = item.stockItems.some((stockItem) => stockItem.product.priceExVatPence === null);
  return {
    priceExVatPence: isQuoteOnly ? null : (item.variant ?? product).priceExVatPence,
    stock: availableQty ?? 0,
    collectionStock: getCollectionStock(depotQuantities),
    backorderDays,
    isMadeToOrder: delivery === 'madeToOrder',
    isDiscontinued: item.isDiscontinued,
  };
}

export function formatWorkingDays(dayCount) {
  return `${dayCount} working ${pluralizeNoun('day', dayCount)}`;
}

/** Returns the collection label of an item with this status, or null when it is sold out everywhere. */
export function formatDepotStatus({ delivery, depotQuantities }) {
  const depotCount = Object.keys(depotQuantities).length;
  if (depotCount > 0) return `At ${depotCount} ${pluralizeNoun('depot', depotCount)}`;
  return delivery === 'soldOut' ? null : 'Delivery only';
}

/** Returns the delivery label of an item with this status. */
export function formatStockStatus({ delivery, availableQty, backorderDays, depotQuantities }) {
  if (delivery === 'inStock') return 'In stock';
  if (delivery === 'madeToOrder') return 'Made to order';
  if (delivery === 'backorder') return `Back-order, ${formatWorkingDays(backorderDays)}`;
  if (Object.keys(depotQuantities).length > 0) return 'Collection only';
  return availableQty > 0 ? `Only ${availableQty} left` : 'Sold out';
}
