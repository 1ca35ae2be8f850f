import { buildLine } from './basketPricing.js';
import { resolveSavedSelections } from './options/savedSelections.js';
import { areDefaultSelections, getDefaultSelections } from './options/model/selections.js';

export const MAX_WISHLIST_ITEMS = 200;

/**
 * Prices a wishlist entry against today's `product`. An entry without `selections` takes the defaults.
 * Its `line` can go in the basket when `problems` is empty.
 */
export function buildWishlistItem(product, { selections, configurationId = null, ...entry }) {
  const item = resolveSavedSelections(product, selections ?? getDefaultSelections(product));
  const { priceExVatPence, stock, collectionStock, isMadeToOrder, isDiscontinued } = product;
  return {
    ...entry,
    productId: product.id,
    configurationId,
    line: buildLine(product, item, { qty: 1, configurationId }),
    problems: item.problems,
    isCustomised: !areDefaultSelections(product, item.selections),
    product: { priceExVatPence, stock, collectionStock, isMadeToOrder, isDiscontinued },
  };
}
