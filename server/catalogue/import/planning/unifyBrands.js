import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { listStoredBrands } from '../storage/readQueries.js';
import { normalizeName } from '../validation/normalizeName.js';

const collapseSpaces = (brand) => brand.replace(/\s+/g, ' ');

/** Returns the spellings of `brands`, with single spaces, commonest first. */
function rankSpellings(brands) {
  const countsBySpelling = new Map();
  for (const spelling of brands.map(collapseSpaces))
    countsBySpelling.set(spelling, (countsBySpelling.get(spelling) ?? 0) + 1);
  return [...countsBySpelling].sort((left, right) => right[1] - left[1]).map(([spelling]) => spelling);
}

/** A stored spelling wins while any product keeps it, so a file can still respell all of a brand's products. */
function chooseSpellings(fileBrands, storedBrands) {
  const keptBrands = storedBrands.filter(({ isKept }) => isKept).map(({ name }) => name);
  const spellingsByKey = new Map();
  for (const brand of [...keptBrands, ...rankSpellings(fileBrands)]) {
    const key = normalizeName(brand);
    if (!spellingsByKey.has(key)) spellingsByKey.set(key, brand);
  }
  return new Map([...new Set(fileBrands)].map((brand) => [brand, spellingsByKey.get(normalizeName(brand))]));
}

/**
 * Gives each brand of `entries` one spelling, in place, because the brand filter compares exact text.
 * Returns a description of each replacement.
 */
export async function unifyBrands(database, entries, storedProducts) {
  const rebrandedProducts = entries
    .map(({ fields }) => fields)
    .filter(({ sku, brand }) => brand !== undefined && brand !== storedProducts.get(sku)?.brand);
  const fileBrands = rebrandedProducts.map(({ brand }) => brand).filter(Boolean);
  if (fileBrands.length === 0) return [];

  const rebrandedSkus = rebrandedProducts.map(({ sku }) => sku).filter((sku) => storedProducts.has(sku));
  const spellings = chooseSpellings(fileBrands, await listStoredBrands(database, rebrandedSkus));
  for (const product of rebrandedProducts) product.brand &&= spellings.get(product.brand);
  return [...spellings]
    .filter(([brand, spelling]) => brand !== spelling)
    .map(([brand, spelling]) => `${quoteValue(brand)} as ${quoteValue(spelling)}`);
}
