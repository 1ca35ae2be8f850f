import { hasSupplyChoices, listCandidateSets, listGivenValues, listSupplies } from './listSupplies.js';
import { listChoices } from './model/selections.js';
import { getSupplyRank } from './model/supplies.js';
import { preferCurrentVariants } from './model/variantMatching.js';
import { calculateSmallestSize, createVariantBudget, hasSizeChoices } from './sizeRanges.js';
import { toSelections } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { memoizeByRules } from './solver/memoizeByRules.js';
import { minimizeCost } from './solver/minimizeCost.js';
import { calculateSpecification } from './specification.js';

const getPowerType = (product, item) => item.powerType ?? product.powerType ?? null;

/** Returns the power types of `product`, or of its variants that are still sold. */
export function listPowerTypes(product) {
  const items = product.variants.length > 0 ? preferCurrentVariants(product.variants) : [product];
  return [...new Set(items.map((item) => getPowerType(product, item)))].filter(Boolean).sort();
}

/** Returns the selections of the narrowest configuration for each way of getting `electricalSupply`, or any if it is null. */
function listNarrowestSelections(product, { variantIndex, electricalSupply, choiceWidths, budget }) {
  const solver = getSolver(product);
  const { rules } = solver;
  const widths = rules.entries.map((_, index) => choiceWidths[index] ?? 0);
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

/** Returns `{ itemIndex, electricalSupply, selectionLists }` for each variant and supply that can be ordered together. */
const listCombinations = memoizeByRules((product, choiceWidths) => {
  const { variantIndexes } = getSolver(product).rules;
  return [null, ...listSupplies(product).electricalSupplies].flatMap((electricalSupply) => {
    const search = { electricalSupply, choiceWidths, budget: createVariantBudget(product) };
    return (variantIndexes.length > 0 ? variantIndexes : [undefined]).flatMap((variantIndex, itemIndex) => {
      const selectionLists = listNarrowestSelections(product, { ...search, variantIndex });
      return selectionLists.length > 0 ? { itemIndex, electricalSupply, selectionLists } : [];
    });
  });
});

/**
 * Returns the combinations that `product` can be ordered in, for filters that must all hold of one of them:
 * `{ stockItemId, powerType, electricalSupplies, size }`, for each variant's smallest size and that of each supply.
 * Returns null when at most one of the variant, the supply and the size is a choice, so that each can be tested alone.
 */
export function listBuilds(product) {
  const choiceCount =
    (product.variants.length > 1) + hasSupplyChoices(product, 'electricalSupply') + hasSizeChoices(product);
  if (choiceCount < 2 && listPowerTypes(product).length < 2) return null;

  const choiceWidths = listChoices(product).map(({ choice }) => choice.widthDeltaMm);
  const fixedSize = hasSizeChoices(product) ? undefined : calculateSmallestSize(product, [[]]);
  const buildsByKey = new Map();
  for (const { itemIndex, electricalSupply, selectionLists } of listCombinations(product, choiceWidths)) {
    const item = product.variants[itemIndex] ?? product;
    const size = fixedSize ?? calculateSmallestSize(product, selectionLists);
    const key = `${itemIndex} ${size.w}`;
    const electricalSupplies = (buildsByKey.get(key)?.electricalSupplies ?? []).concat(
      electricalSupply ?? [],
    );
    buildsByKey.set(key, {
      stockItemId: item.id,
      powerType: getPowerType(product, item),
      electricalSupplies,
      size,
    });
  }
  return buildsByKey.size > 0 ? [...buildsByKey.values()] : null;
}
