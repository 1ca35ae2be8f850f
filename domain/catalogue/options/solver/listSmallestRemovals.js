import { findConflict } from './findConflict.js';
import { createStepBudget, isBudgetSpent } from './stepBudget.js';

function compareCatalogueOrder(left, right) {
  return left.map((choice, index) => choice - right[index]).find(Boolean) ?? 0;
}

/**
 * Returns every smallest subset of `others` whose removal makes `target` satisfiable. The search is breadth
 * first, and branches on the members of one conflict. Past the budget it follows a single branch.
 */
export function listSmallestRemovals(solver, { target, others, excluded }) {
  const budget = createStepBudget();
  let frontier = [excluded];
  while (frontier.length > 0) {
    const removals = [];
    const nextFrontier = new Map();
    for (const removed of frontier) {
      const kept = others.filter((choice) => !removed.includes(choice));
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
