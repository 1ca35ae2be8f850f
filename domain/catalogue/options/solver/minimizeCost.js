import { isOptionRequired } from '../model/selections.js';
import { NONE } from './compileRules.js';
import { groupVariables } from './groupVariables.js';
import { isBudgetSpent } from './stepBudget.js';

/** A partial configuration. A choice is free while its variable is unassigned and nothing blocks it. */
function createAssignment({ variables, variableOf, exclusions, isWithdrawn }) {
  const values = variables.map(() => NONE);
  const blockCounts = isWithdrawn.map(Number);
  const addBlocks = (choices, count) => choices.forEach((choice) => (blockCounts[choice] += count));
  return {
    addBlocks,
    getValue: (variable) => values[variable],
    isChosen: (choice) => values[variableOf[choice]] === choice,
    isFree: (choice) => values[variableOf[choice]] === NONE && blockCounts[choice] === 0,
    assignChoice(choice) {
      values[variableOf[choice]] = choice;
      addBlocks(exclusions[choice], 1);
    },
    unassignChoice(choice) {
      values[variableOf[choice]] = NONE;
      addBlocks(exclusions[choice], -1);
    },
  };
}

/** Returns the cost of the group if each unassigned variable took its cheapest value, whatever the rules. */
function calculateLowerBound({ rules, costs, assignment, group }) {
  let bound = 0;
  for (const variable of group) {
    const value = assignment.getValue(variable);
    const choices = rules.variables[variable];
    const { option } = rules.entries[choices[0]];
    const emptyCost = option.kind === 'select' && isOptionRequired(option) ? Infinity : 0;
    const freeCosts = choices.filter(assignment.isFree).map((choice) => costs[choice]);
    bound += value === NONE ? Math.min(emptyCost, ...freeCosts) : costs[value];
  }
  return bound;
}

function sortByCost(choices, costs) {
  // The difference of two infinite costs is NaN.
  return choices.sort((left, right) => costs[left] - costs[right] || 0);
}

/**
 * Returns the free members, cheapest first, of the unmet clause with the greatest regret: the extra cost of not
 * taking its cheapest. Returns null when every clause is met.
 */
function findNeededChoices({ assignment, clauses, costs }) {
  let best = { candidates: null, regret: -1 };
  for (const { owner, members } of clauses) {
    if ((owner !== NONE && !assignment.isChosen(owner)) || members.some(assignment.isChosen)) continue;
    const candidates = sortByCost(members.filter(assignment.isFree), costs);
    if (candidates.length < 2) return candidates;
    const regret = costs[candidates[1]] - costs[candidates[0]] || 0;
    if (regret > best.regret) best = { candidates, regret };
  }
  return best.candidates;
}

/** Branches on an unmet clause, or else on taking or leaving a choice of negative cost. Updates `search.best`. */
function extendAssignment(search) {
  const { costs, assignment, groupChoices, budget } = search;
  budget.remainingSteps -= groupChoices.length;
  const bound = calculateLowerBound(search);
  const canImprove = () => bound < search.best.cost && !isBudgetSpent(budget);
  if (!canImprove()) return;

  const needed = findNeededChoices(search);
  const candidates =
    needed ?? groupChoices.filter((choice) => costs[choice] < 0 && assignment.isFree(choice));
  if (!needed && candidates.length === 0) {
    search.best = { choices: groupChoices.filter(assignment.isChosen), cost: bound };
    return;
  }
  for (const choice of sortByCost(candidates, costs)) {
    if (canImprove()) {
      assignment.assignChoice(choice);
      extendAssignment(search);
      assignment.unassignChoice(choice);
    }
    assignment.addBlocks([choice], 1);
  }
  if (!needed) extendAssignment(search);
  assignment.addBlocks(candidates, -1);
}

function minimizeGroup({ rules, costs, assignment, budget }, group, solution) {
  const groupChoices = group.flatMap((variable) => rules.variables[variable]);
  const choices = group.map((variable) => solution[variable]).filter((choice) => choice !== NONE);
  const search = {
    rules,
    costs,
    assignment,
    budget,
    group,
    groupChoices,
    clauses: new Set(groupChoices.flatMap((choice) => rules.clausesByMember[choice])),
    best: { choices, cost: choices.reduce((sum, choice) => sum + costs[choice], 0) },
  };
  extendAssignment(search);
  return search.best;
}

/**
 * Returns `{ choices, cost }` for the valid, complete configuration that holds `fixed` at the lowest sum of `costs`,
 * or null when none is found. Branch and bound improves the solver's solution in each independent group of
 * variables, so past `budget` the result is still valid, but may not be the cheapest.
 */
export function minimizeCost(solver, { costs, fixed = [] }, budget) {
  const { rules } = solver;
  const solution = solver.findSolution(fixed, budget);
  if (!solution) return null;
  const assignment = createAssignment(rules);
  fixed.forEach(assignment.assignChoice);
  const results = groupVariables(rules).map((group) =>
    minimizeGroup({ rules, costs, assignment, budget }, group, solution),
  );
  return {
    choices: results.flatMap(({ choices }) => choices).sort((left, right) => left - right),
    cost: results.reduce((sum, { cost }) => sum + cost, 0),
  };
}
