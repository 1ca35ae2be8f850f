import { buildQuoteLines } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';

/**
 * Rebuilds `storedLines` as unpriced quote lines from the catalogue at `now`: a sale, a component or a family may
 * have changed since the request. A line that has one of the returned `changes` cannot be sold, and stays as stored.
 */
export async function rebuildLines(database, storedLines, now) {
  const { products } = await getPricingData(database, { lines: storedLines, now });
  const { lines, changes } = buildQuoteLines(storedLines, products);
  const changedIndexes = new Set(changes.map(({ lineIndex }) => lineIndex));
  return {
    lines: lines.map((line, index) => (changedIndexes.has(index) ? storedLines[index] : line)),
    changes,
  };
}
