import {
  createChoiceSelection,
  isOptionRequired,
  removeSelection,
  selectChoice,
} from './model/selections.js';
import { indexChoiceRequest, toChoiceIndexes } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { findCheapestChoices, sumChoicePrices } from './solver/findCheapestChoices.js';
import { findConflict } from './solver/findConflict.js';
import { createStepBudget, isBudgetSpent } from './solver/stepBudget.js';

function omitChoices(choices, omitted) {
  return choices.filter((choice) => !omitted.includes(choice));
}

function compareCatalogueOrder(left, right) {
  return left.map((choice, index) => choice - right[index]).find(Boolean) ?? 0;
}

/**
 * Returns every smallest subset of `others` whose removal makes `target` satisfiable. The search is breadth
 * first, and branches on the members of one conflict. Past the budget it follows a single branch.
 */
function listSmallestRemovals(solver, { target, others, excluded }) {
  const budget = createStepBudget();
  let frontier = [excluded];
  while (frontier.length > 0) {
    const removals = [];
    const nextFrontier = new Map();
    for (const removed of frontier) {
      const kept = omitChoices(others, removed);
      if (solver.isSatisfiable([target, ...kept], budget)) removals.push(removed);
      const conflict = removals.length > 0 ? [] : findConflict(solver, [target], kept, budget);
      for (const choice of conflict) {
        const extended = [...removed, choice].sort((left, right) => left - right);
        nextFrontier.set(extended.join(), extended);
      }
      if (isBudgetSpent(budget)) break;
    }
    if (removals.length > 0) return removals.sort(compareCatalogueOrder);
    frontier = [...nextFrontier.values()];
  }
  return [];
}

/** A required select without a default, such as the gas type, is for the customer alone to fill. */
function isRefilled(option) {
  return (
    option.kind === 'select' && isOptionRequired(option) && option.choices.some((choice) => choice.isDefault)
  );
}

/** Returns the cheapest `{ removed, added }` among `removals`. Past the budget, a select is left empty. */
function findCheapestChange(solver, { target, others }, removals) {
  const { rules } = solver;
  const budget = createStepBudget();
  let cheapest = null;
  for (const removed of removals) {
    const fixed = [target, ...omitChoices(others, removed)];
    const candidateLists = removed
      .filter((choice) => isRefilled(rules.entries[choice].option))
      .map((choice) => rules.variables[rules.variableOf[choice]])
      .map((choices) => choices.filter((choice) => solver.isSatisfiable([...fixed, choice], budget)));
    const added = findCheapestChoices(solver, { fixed, candidateLists }, budget)?.choices ?? [];
    if (cheapest && isBudgetSpent(budget)) break;
    const pricePence = sumChoicePrices(rules, added) - sumChoicePrices(rules, removed);
    if (!cheapest || pricePence < cheapest.pricePence) cheapest = { removed, added, pricePence };
  }
  return cheapest;
}

/**
 * Plans the fewest changes to `selections` that allow `choiceId`; ties go to the lower price, then to catalogue
 * order. Returns `{ selections, changes, priceDifferencePence }`, or null when nothing allows the choice.
 * A change is `{ option, from, to }`, where `from` is a choice and `to` is its replacement or null.
 */
export function planSwitch(product, selections, choiceId) {
  const solver = getSolver(product);
  const { rules } = solver;
  const request = indexChoiceRequest(rules, selections, choiceId);
  const change = findCheapestChange(solver, request, listSmallestRemovals(solver, request));
  if (!change) return null;

  const removed = change.removed.map((index) => rules.entries[index]);
  const added = change.added.map((index) => rules.entries[index]);
  const keptSelections = removed
    .map(({ option, choice }) => createChoiceSelection(option, choice))
    .reduce(removeSelection, selections);
  const nextSelections = [...added, rules.entries[request.target]].reduce(
    (result, { option, choice }) => selectChoice(result, option, choice),
    keptSelections,
  );
  const sumPrices = (list) => sumChoicePrices(rules, toChoiceIndexes(rules, list));
  return {
    selections: nextSelections,
    changes: removed.map(({ option, choice }) => ({
      option,
      from: choice,
      to: added.find((entry) => entry.option === option)?.choice ?? null,
    })),
    priceDifferencePence: sumPrices(nextSelections) - sumPrices(selections),
  };
}
