import { buildLine } from './basketPricing.js';
import { resolveSavedSelections } from './options/savedSelections.js';
import { getDefaultSelections } from './options/selections.js';
import { getSaleState } from './saleState.js';

export const MAX_WISHLIST_ITEMS = 200;

/**
 * Prices a wishlist entry against today's `product`. An entry without `selections` takes the defaults.
 * Its `line` can go in the basket when `problems` is empty.
 */
export function buildWishlistItem(product, { selections, configurationId = null, ...entry }) {
  const item = resolveSavedSelections(product, selections ?? getDefaultSelections(product));
  return {
    ...entry,
    productId: product.id,
    configurationId,
    line: buildLine(product, item, { qty: 1, configurationId }),
    problems: item.problems,
    saleState: getSaleState(product),
    stock: product.stock,
    isDiscontinued: product.isDiscontinued,
  };
}
