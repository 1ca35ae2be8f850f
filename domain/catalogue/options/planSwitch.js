import {
  createChoiceSelection,
  listSelectedChoices,
  removeSelection,
  selectChoice,
} from './model/selections.js';
import { findCheapestVariant, listMatchingVariants } from './model/variantMatching.js';
import { resolveSelections } from './resolveSelections.js';
import { indexChoiceRequest } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { listCompletions } from './solver/listCompletions.js';
import { listSmallestRemovals } from './solver/listSmallestRemovals.js';
import { createStepBudget, isBudgetSpent } from './solver/stepBudget.js';

/** Returns what `choices` and their cheapest variant cost, or Infinity when they are sold by quote only. */
function calculateCost(product, { entries, prices }, choices) {
  const variant = findCheapestVariant(
    listMatchingVariants(
      product,
      choices.map((choice) => entries[choice]),
    ),
  );
  const variantPence = variant ? (variant.priceExVatPence ?? Infinity) : 0;
  return choices.reduce((sum, choice) => sum + (prices[choice] ?? Infinity), variantPence);
}

/** Returns the `{ removed, added }` that leaves the least to decide, and among those the cheapest. */
function findBestChange(product, solver, request) {
  const budget = createStepBudget();
  let best = null;
  for (const removed of listSmallestRemovals(solver, request)) {
    if (best && isBudgetSpent(budget)) break;
    const kept = [request.target, ...request.others.filter((choice) => !removed.includes(choice))];
    for (const { choices, unmetCount } of listCompletions(solver, { kept, removed }, budget)) {
      const cost = calculateCost(product, solver.rules, choices);
      if (!best || (unmetCount - best.unmetCount || cost - best.cost) < 0)
        best = { removed, added: choices.slice(kept.length), unmetCount, cost };
    }
  }
  return best;
}

/** Pairs the `removed` and `added` entries of each select as one change. */
function listChanges(removed, added) {
  const findCounterpart = (entries, option) =>
    (option.kind === 'select' && entries.find((entry) => entry.option === option)?.choice) || null;
  return [
    ...removed.map(({ option, choice }) => ({ option, from: choice, to: findCounterpart(added, option) })),
    ...added
      .filter(({ option }) => !findCounterpart(removed, option))
      .map(({ option, choice }) => ({ option, from: null, to: choice })),
  ];
}

/** Returns how much more one unit costs with `nextSelections`, or null when either is sold by quote only. */
export function calculatePriceDifference(product, selections, nextSelections) {
  const [currentPence, nextPence] = [selections, nextSelections].map(
    (list) => resolveSelections(product, list).unitExVatPence,
  );
  return currentPence === null || nextPence === null ? null : nextPence - currentPence;
}

/**
 * Plans the fewest removals from `selections` that allow `choiceId`, with each choice that is then the only way to
 * meet a requirement. Ties go to the plan that leaves the least to decide, then to the lower price.
 * Returns `{ selections, requestedChange, changes, priceDifferencePence }`, or null when nothing allows the choice.
 * A change is `{ option, from, to }`, where each of `from` and `to` is a choice or null.
 */
export function planSwitch(product, selections, choiceId) {
  const solver = getSolver(product);
  const { entries } = solver.rules;
  const request = indexChoiceRequest(solver.rules, selections, choiceId);
  const change = findBestChange(product, solver, request);
  if (!change) return null;

  const target = entries[request.target];
  const replaced = listSelectedChoices(product, selections).filter(
    ({ option }) => option === target.option && option.kind === 'select',
  );
  const removed = change.removed.map((index) => entries[index]);
  const added = change.added.map((index) => entries[index]);
  const keptSelections = removed
    .map(({ option, choice }) => createChoiceSelection(option, choice))
    .reduce(removeSelection, selections);
  const nextSelections = [...added, target].reduce(
    (result, { option, choice }) => selectChoice(result, option, choice),
    keptSelections,
  );
  return {
    selections: nextSelections,
    requestedChange: listChanges(replaced, [target])[0],
    changes: listChanges(removed, added),
    priceDifferencePence: calculatePriceDifference(product, selections, nextSelections),
  };
}
