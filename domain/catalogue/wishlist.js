import { buildLine } from './basketPricing.js';
import { getInitialSelections } from './options/addDefaultSelections.js';
import { areDefaultSelections } from './options/model/selections.js';
import { selectVariant } from './options/model/variants.js';
import { resolveSavedSelections } from './options/savedSelections.js';
import { getSaleFields } from './options/stockStatus.js';

export const MAX_WISHLIST_ITEMS = 200;

/**
 * Prices a wishlist entry against today's `product`. An entry without `selections` takes the defaults, and its
 * `productId` may name a variant. Its `line` can go in the basket when `problems` is empty.
 */
export function buildWishlistItem(product, { selections, productId, configurationId = null, ...entry }) {
  const item = resolveSavedSelections(
    product,
    selections ? selectVariant(product, productId, selections) : getInitialSelections(product, productId),
  );
  return {
    ...entry,
    productId: product.id,
    configurationId,
    line: buildLine(product, item, { qty: 1, configurationId }),
    problems: item.problems,
    isCustomised: !areDefaultSelections(product, item.selections),
    product: getSaleFields(product, item),
  };
}
