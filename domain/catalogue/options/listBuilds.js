import { hasSupplyChoices, listCandidateSets, listGivenValues, listSupplies } from './listSupplies.js';
import { getSupplyRank } from './model/supplies.js';
import { preferCurrentVariants } from './model/variantMatching.js';
import { calculateSmallestSize, createVariantBudget, hasSizeChoices } from './sizeRanges.js';
import { toSelections } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { minimizeCost } from './solver/minimizeCost.js';
import { calculateSpecification } from './specification.js';

const getPowerType = (product, variant) => variant?.powerType ?? product.powerType ?? null;

/** Returns the power types of `product`, or of its variants that are still sold. */
export function listPowerTypes(product) {
  const items = product.variants.length > 0 ? preferCurrentVariants(product.variants) : [product];
  return [...new Set(items.map((item) => getPowerType(product, item)))].filter(Boolean).sort();
}

/** Returns the selections of the narrowest configuration for each way of getting `electricalSupply`, or any if it is null. */
function listNarrowestSelections(product, { variantIndex, electricalSupply, budget }) {
  const solver = getSolver(product);
  const { rules } = solver;
  const widths = rules.entries.map(({ choice }) => choice.widthDeltaMm ?? 0);
  function findSelections(costs, candidates) {
    const result = minimizeCost(solver, { costs, fixed: candidates.concat(variantIndex ?? []) }, budget);
    return result ? [toSelections(rules, result.choices)] : [];
  }
  if (!electricalSupply) return findSelections(widths, []);

  const givenValues = listGivenValues(product, 'electricalSupply', variantIndex);
  const overrideCost = widths.reduce((sum, widthMm) => sum + Math.abs(widthMm), 1);
  // Without candidates the supply is the product's own, which any choice of a select replaces.
  const isOverride = (index, candidates) =>
    candidates.length === 0 && rules.entries[index].option.kind === 'select'
      ? Boolean(givenValues[index])
      : getSupplyRank(givenValues[index]) > getSupplyRank(electricalSupply);
  return listCandidateSets(rules, givenValues, electricalSupply)
    .flatMap((candidates) => {
      const costs = widths.map((widthMm, index) => widthMm + isOverride(index, candidates) * overrideCost);
      return findSelections(costs, candidates);
    })
    .filter(
      (selections) => calculateSpecification(product, selections).electricalSupply === electricalSupply,
    );
}

/**
 * Returns the combinations that `product` can be ordered in, for filters that must all hold of one of them:
 * `{ stockItemId, powerType, electricalSupply, size }`, with the smallest size. A null supply stands for any.
 * Returns null when at most one of the variant, the supply and the size is a choice, so that each can be tested alone.
 */
export function listBuilds(product) {
  const choiceCount =
    (product.variants.length > 1) + hasSupplyChoices(product, 'electricalSupply') + hasSizeChoices(product);
  if (choiceCount < 2 && listPowerTypes(product).length < 2) return null;

  const { entries, variantIndexes } = getSolver(product).rules;
  const builds = [];
  for (const electricalSupply of [null, ...listSupplies(product).electricalSupplies]) {
    const budget = createVariantBudget(product);
    for (const variantIndex of variantIndexes.length > 0 ? variantIndexes : [undefined]) {
      const selectionLists = listNarrowestSelections(product, { variantIndex, electricalSupply, budget });
      if (selectionLists.length === 0) continue;
      const variant = entries[variantIndex]?.variant;
      const size = calculateSmallestSize(product, selectionLists);
      builds.push({
        stockItemId: (variant ?? product).id,
        powerType: getPowerType(product, variant),
        electricalSupply,
        size,
      });
    }
  }
  return builds.length > 0 ? builds : null;
}
