import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { normalizeName } from '../validation/normalizeName.js';

/** A stored spelling wins while any product keeps it, so a file can still respell all of a brand's products. */
function chooseSpellings(products, storedProducts) {
  const brandsBySku = new Map([...storedProducts].map(([sku, { brand }]) => [sku, brand]));
  const storedBrands = new Set(brandsBySku.values());
  for (const { sku, brand } of products) if (brand !== undefined) brandsBySku.set(sku, brand);

  const brands = [...new Set(brandsBySku.values())].filter(Boolean);
  const spellingsByKey = new Map();
  for (const brand of brands) {
    const key = normalizeName(brand);
    if (!spellingsByKey.has(key) || storedBrands.has(brand)) spellingsByKey.set(key, brand);
  }
  return new Map(brands.map((brand) => [brand, spellingsByKey.get(normalizeName(brand))]));
}

/**
 * Gives each brand of `products` one spelling, in place, because the brand filter compares exact text.
 * Returns a description of each replacement.
 */
export function unifyBrands(products, storedProducts) {
  const spellings = chooseSpellings(products, storedProducts);
  for (const product of products) product.brand &&= spellings.get(product.brand);
  return [...spellings]
    .filter(([brand, spelling]) => brand !== spelling)
    .map(([brand, spelling]) => `${quoteValue(brand)} as ${quoteValue(spelling)}`);
}
