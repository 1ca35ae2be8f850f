import { listSupplies } from './options/listSupplies.js';
import { getCollectionStock } from './options/model/getCollectionStock.js';
import { listSelectedChoices } from './options/model/selections.js';
import { listMatchingVariants } from './options/model/variantMatching.js';
import { inheritFields, selectVariant } from './options/model/variants.js';
import { calculateLowestPrice } from './options/priceRange.js';
import { calculateSizes } from './options/sizeRanges.js';

/** Returns the `title` and `imageUrl` that tell the variant `variantId` from the rest of its `family`. */
export function describeVariant(family, variantId) {
  const { title, images } = family.variants.find(({ id }) => id === variantId);
  const labels = selectVariant(family, variantId).map(({ label }) => label);
  return { title: title ?? [family.title, ...labels].join(', '), imageUrl: images?.[0] ?? family.imageUrl };
}

/** Returns the family as if the variant that its `matchedSelections` determine were its only one. */
function narrowToVariant(family) {
  const chosen = listSelectedChoices(family, family.matchedSelections);
  const [variant] = listMatchingVariants(family, chosen);
  return {
    ...family,
    ...inheritFields(family, variant),
    ...describeVariant(family, variant.id),
    id: family.id,
    variants: [variant],
    regularPriceExVatPence: variant.regularPriceExVatPence,
    saleEndsOn: variant.saleEndsOn,
    isOnSale: variant.regularPriceExVatPence > 0,
    collectionStock: getCollectionStock(variant.depotStock),
    isDiscontinued: Boolean(family.isDiscontinued || variant.isDiscontinued),
  };
}

/**
 * Adds the fields of a list's summary to `product`, a response of GET /products/:id.
 * Where that id is a variant's, the result has the variant's own price, stock, size and supply.
 */
export function summarizeProduct(product) {
  const item = product.matchedSelections?.length ? narrowToVariant(product) : product;
  return {
    ...item,
    ...(item !== product && calculateLowestPrice(item)),
    ...listSupplies(item),
    sizeRanges: calculateSizes(item).sizeRanges,
  };
}
