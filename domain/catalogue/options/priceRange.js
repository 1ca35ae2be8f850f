import { getCustomPriceRange, isCustomisation } from './model/customisations.js';
import { listChoices } from './model/selections.js';
import { hasVariants } from './model/variantMatching.js';
import { resolveSelections } from './resolveSelections.js';
import { listEntryPrices, toChoiceIndexes, toSelections } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { memoizeByRules } from './solver/memoizeByRules.js';
import { minimizeCost } from './solver/minimizeCost.js';
import { createStepBudget, isBudgetSpent } from './solver/stepBudget.js';

// The lowest price is found once, at import, so it may take longer than a tap.
const LOWEST_PRICE_OPERATION_COUNT = 15;

function listCustomPriceRanges(product) {
  return product.options.filter(isCustomisation).map(getCustomPriceRange);
}

/** Returns the lowest unit price before any choice. The price of a variant is that of a choice to the solver. */
function calculateBasePrice(product) {
  const productPence = hasVariants(product) ? 0 : product.priceExVatPence;
  return listCustomPriceRanges(product).reduce((sum, { min }) => sum + min, productPence);
}

/**
 * Finds the cheapest (`sign` 1) or dearest (-1) configuration that holds the choice indexes `fixed`.
 * Its `cost` is infinite when all are quote-only.
 */
function findPriceExtreme(
  solver,
  sign,
  { fixed, prices = solver.rules.prices, budget = createStepBudget() },
) {
  const costs = prices.map((pricePence) => (pricePence === null ? Infinity : sign * pricePence));
  return minimizeCost(solver, { costs, fixed }, budget);
}

/** Returns the `choices` of the cheapest configuration at `prices`, and whether any is dearer. */
const findCheapestChoices = memoizeByRules((product, prices) => {
  const solver = getSolver(product);
  const cheapest = findPriceExtreme(solver, 1, {
    prices,
    budget: createStepBudget(LOWEST_PRICE_OPERATION_COUNT),
  });
  return (
    cheapest && {
      choices: cheapest.choices,
      hasDearer: -findPriceExtreme(solver, -1, { prices })?.cost > cheapest.cost,
    }
  );
});

/** Every configuration has one variant, so only the differences between their prices decide which is cheapest. */
function subtractFamilyPrice({ variants = [], priceExVatPence }, prices) {
  return prices.map((pricePence, index) =>
    index < prices.length - variants.length || pricePence === null
      ? pricePence
      : pricePence - priceExVatPence,
  );
}

function describeFixedPrice({ priceExVatPence = null, regularPriceExVatPence = null }) {
  return {
    minPriceExVatPence: priceExVatPence,
    regularMinPriceExVatPence: regularPriceExVatPence,
    hasPriceRange: false,
  };
}

/** Returns how much sales take off the unit price of the configuration with the indexes `choices`. */
function calculateSaving(product, choices) {
  const linkedProducts = listChoices(product).map(({ choice }) => choice.linkedProduct);
  const pricedItems = [product, ...(product.variants ?? []), ...linkedProducts];
  if (!pricedItems.some((pricedItem) => pricedItem?.regularPriceExVatPence)) return 0;
  const item = resolveSelections(product, toSelections(getSolver(product).rules, choices));
  return (item.regularUnitExVatPence ?? item.unitExVatPence) - item.unitExVatPence;
}

/**
 * Returns `minPriceExVatPence`, the lowest unit price that can be ordered (null when sold by quote only), the
 * `regularMinPriceExVatPence` of that configuration during a sale, and `hasPriceRange`: whether choices can raise it.
 */
export function calculateLowestPrice(product) {
  if (product.priceExVatPence == null || product.options.length === 0) return describeFixedPrice(product);
  const prices = listEntryPrices(product);
  const cheapest = findCheapestChoices(product, subtractFamilyPrice(product, prices));
  if (!cheapest) return describeFixedPrice(product);
  const chosenPrices = cheapest.choices.map((choice) => prices[choice]);
  if (chosenPrices.includes(null)) return describeFixedPrice({});

  const minPriceExVatPence = chosenPrices.reduce((sum, pence) => sum + pence, calculateBasePrice(product));
  const savingPence = calculateSaving(product, cheapest.choices);
  return {
    minPriceExVatPence,
    regularMinPriceExVatPence: savingPence > 0 ? minPriceExVatPence + savingPence : null,
    hasPriceRange: cheapest.hasDearer || listCustomPriceRanges(product).some(({ min, max }) => max > min),
  };
}

/**
 * Returns the `{ unitExVatPence, regularUnitExVatPence, saleEndsOn }` of the cheapest way to finish `item`, a result
 * of `resolveSelections`. An item that cannot be finished keeps its own price.
 */
export function calculateStartingPrice(product, item) {
  const solver = getSolver(product);
  const cheapest = findPriceExtreme(solver, 1, { fixed: toChoiceIndexes(solver.rules, item.selections) });
  if (!cheapest) return item;
  const customValues = item.selections.filter(({ choiceId }) => choiceId === undefined);
  const { unitExVatPence, regularUnitExVatPence, saleEndsOn } = resolveSelections(product, [
    ...toSelections(solver.rules, cheapest.choices),
    ...customValues,
  ]);
  const emptyOptions = product.options.filter(
    ({ id }) => !customValues.some(({ optionId }) => optionId === id),
  );
  const pendingPence = listCustomPriceRanges({ options: emptyOptions }).reduce(
    (sum, { min }) => sum + min,
    0,
  );
  return {
    unitExVatPence: unitExVatPence === null ? null : unitExVatPence + pendingPence,
    regularUnitExVatPence: regularUnitExVatPence && regularUnitExVatPence + pendingPence,
    saleEndsOn,
  };
}

/**
 * Searches for a valid configuration of `product` with a negative unit price. Returns null when there is none,
 * else `{ choiceIds, unitExVatPence }` with its discounted choices. `unitExVatPence` is null when the step
 * budget ended before such a price was found or ruled out.
 */
export function findNegativePrice(product) {
  if (product.priceExVatPence == null) return null;
  const basePence = calculateBasePrice(product);
  const cheapestVariantPence = hasVariants(product) ? product.priceExVatPence : 0;
  const lowerBoundPence = listChoices(product).reduce(
    (sum, { choice }) => sum + Math.min(0, choice.priceDeltaPence ?? 0),
    basePence + cheapestVariantPence,
  );
  if (lowerBoundPence >= 0) return null;

  const solver = getSolver(product);
  const { entries, prices } = solver.rules;
  const toChoiceIds = (choices) => choices.map((choice) => entries[choice].choice.id);
  const discounts = [...prices.keys()].filter((choice) => prices[choice] < 0);
  const budget = createStepBudget();
  const cheapest = findPriceExtreme(solver, 1, { budget });
  if (cheapest && basePence + cheapest.cost < 0) {
    const chosenDiscounts = discounts.filter((choice) => cheapest.choices.includes(choice));
    return { choiceIds: toChoiceIds(chosenDiscounts), unitExVatPence: basePence + cheapest.cost };
  }
  const isRuledOut = !isBudgetSpent(budget) && budget.exhaustedCallCount === 0;
  return isRuledOut ? null : { choiceIds: toChoiceIds(discounts), unitExVatPence: null };
}
