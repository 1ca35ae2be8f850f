import { NONE } from './compileRules.js';
import { isBudgetSpent } from './stepBudget.js';

export function sumChoicePrices({ entries }, choices) {
  return choices.reduce((sum, choice) => sum + (entries[choice]?.choice.priceDeltaPence ?? 0), 0);
}

/**
 * Picks one entry of each of `candidateLists` (a choice, or NONE) by branch and bound, so that the picks are
 * satisfiable with `fixed`, pass `isAccepted` and cost less than `priceLimitPence`.
 * Returns the cheapest `{ choices, pricePence }` found within `budget`, the earliest on a tie, or null.
 */
export function findCheapestChoices(
  solver,
  { fixed = [], candidateLists, priceLimitPence = Infinity, isAccepted = () => true },
  budget,
) {
  const getPrice = (choice) => sumChoicePrices(solver.rules, [choice]);
  const lowestPrices = candidateLists.map((candidates) => Math.min(...candidates.map(getPrice)));
  let cheapest = null;

  function extendChoices(depth, choices, lowerBoundPence) {
    if (lowerBoundPence >= (cheapest?.pricePence ?? priceLimitPence)) return;
    if (!solver.isSatisfiable(fixed.concat(choices), budget)) return;
    budget.remainingSteps -= candidateLists.length;
    if (depth === candidateLists.length) {
      if (isAccepted(choices)) cheapest = { choices, pricePence: lowerBoundPence };
      return;
    }
    for (const choice of candidateLists[depth]) {
      if (isBudgetSpent(budget)) return;
      const nextChoices = choice === NONE ? choices : [...choices, choice];
      extendChoices(depth + 1, nextChoices, lowerBoundPence + getPrice(choice) - lowestPrices[depth]);
    }
  }

  extendChoices(
    0,
    [],
    lowestPrices.reduce((sum, pricePence) => sum + pricePence, 0),
  );
  return cheapest;
}
