import { memoizeByProduct } from './memoizeByProduct.js';

export function hasVariants({ variants }) {
  return variants?.length > 0;
}

const getVariantOptions = memoizeByProduct(({ options, variants }) => {
  const choiceIds = new Set(variants.flatMap((variant) => variant.choiceIds));
  return new Set(options.filter(({ choices }) => choices?.some(({ id }) => choiceIds.has(id))));
});

/** Returns whether `option` is one of the selects that together determine the variant. */
export function isVariantOption(product, option) {
  return hasVariants(product) && getVariantOptions(product).has(option);
}

/** Returns the `variants` that are still sold, or all of them when none is. */
export function preferCurrentVariants(variants) {
  const currentVariants = variants.filter((variant) => !variant.isDiscontinued);
  return currentVariants.length > 0 ? currentVariants : variants;
}

/**
 * Returns the variants that the `chosen` `{ option, choice }` entries can still resolve to.
 * Discontinued ones are listed only when there is no other.
 */
export function listMatchingVariants(product, chosen) {
  if (!hasVariants(product)) return [];
  let { variants } = product;
  for (const { option, choice } of chosen) {
    if (isVariantOption(product, option))
      variants = variants.filter(({ choiceIds }) => choiceIds.includes(choice.id));
  }
  return preferCurrentVariants(variants);
}

/** Returns the first of the lowest-priced `variants`. A quote-only variant counts as the most expensive. */
export function findCheapestVariant(variants) {
  const getPrice = (variant) => variant.priceExVatPence ?? Infinity;
  return variants.reduce(
    (cheapest, variant) => (getPrice(variant) < getPrice(cheapest) ? variant : cheapest),
    variants[0],
  );
}
