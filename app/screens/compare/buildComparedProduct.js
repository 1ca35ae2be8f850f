import { buildLine } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { addDefaultSelections } from '@hobandhatch/domain/catalogue/options/addDefaultSelections.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { calculateSpecification } from '@hobandhatch/domain/catalogue/options/specification.js';
import { getSaleFields } from '@hobandhatch/domain/catalogue/options/stockStatus.js';
import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { summarizeProduct } from '@hobandhatch/domain/catalogue/summarizeProduct.js';

function hasOneBuild({ configurable, variants, sizeRanges, gasTypes, electricalSupplies }) {
  return (
    !configurable &&
    [variants, gasTypes, electricalSupplies].every((list) => list.length <= 1) &&
    Object.values(sizeRanges).every((range) => range?.min === range?.max)
  );
}

/**
 * Returns the summary of `product` with its `saleState`, and the loads and warranty of its default options.
 * A product that needs no decision has the `line` of those options, which Compare prices and can buy.
 */
export function buildComparedProduct(product) {
  const summary = summarizeProduct(product);
  const item = resolveSelections(product, addDefaultSelections(product, product.matchedSelections ?? []));
  const { powerKw, gasKw, warrantyMonths } = calculateSpecification(product, item.selections);
  const isDecided = item.problems.length === 0 && hasOneBuild(summary);
  return {
    ...summary,
    powerKw,
    gasKw,
    warrantyMonths,
    line: isDecided ? buildLine(product, item, { qty: 1, configurationId: null }) : null,
    saleState: getSaleState(isDecided ? getSaleFields(product, item) : summary),
  };
}
