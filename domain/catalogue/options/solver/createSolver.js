import { memoizeByProduct } from '../model/memoizeByProduct.js';
import { compileRules, NONE } from './compileRules.js';
import { countConflicts } from './countConflicts.js';
import { createStepBudget, getCallStepLimit } from './stepBudget.js';

/**
 * A complete backtracking search that repairs the last solution instead of building a new one.
 * A variable that the search has not assigned keeps its value from that solution unless the value is blocked,
 * so only the clauses that an assignment touches are inspected. docs/options.md explains the method.
 * The loops are indexed because phones interpret JavaScript, where iterators are several times slower.
 */
function createSolver(rules) {
  const { variables, variableOf, exclusions, clauseByOwner, clausesByMember } = rules;
  const assignment = variables.map(() => NONE);
  const blockCounts = rules.isWithdrawn.map(Number);
  const visibleVariables = variables.filter((choices) => choices !== rules.variantIndexes);
  const variantVariable = visibleVariables.length;
  const visibleExclusions = exclusions.map((excluded) =>
    excluded.filter((other) => variableOf[other] !== variantVariable),
  );
  let solution = variables.map(() => NONE);
  let unsolvedClauses = rules.requiredClauses;
  let conflictCounts = countConflicts(rules, solution);
  let remainingSteps = 0;

  function touchClauses(choice, touched) {
    const clauses = clausesByMember[choice];
    for (let index = 0; index < clauses.length; index++) touched.push(clauses[index]);
  }

  /** Once a variant is assigned, blocking the others has no effect. Assignments are undone in reverse order. */
  function listExcluded(choice) {
    return (assignment[variantVariable] > NONE ? visibleExclusions : exclusions)[choice];
  }

  /** Assigns `choice`, and adds the clauses that this may violate to `touched`. */
  function assignChoice(choice, touched) {
    const previous = solution[variableOf[choice]];
    assignment[variableOf[choice]] = choice;
    if (previous !== choice) {
      if (previous !== NONE) touchClauses(previous, touched);
      if (clauseByOwner[choice] !== null) touched.push(clauseByOwner[choice]);
    }
    const excluded = listExcluded(choice);
    remainingSteps -= excluded.length + 1;
    for (let index = excluded.length; index-- > 0;) {
      const other = excluded[index];
      if (blockCounts[other]++ === 0 && solution[variableOf[other]] === other) touchClauses(other, touched);
    }
  }

  function unassignChoice(choice) {
    assignment[variableOf[choice]] = NONE;
    const excluded = listExcluded(choice);
    for (let index = excluded.length; index-- > 0;) blockCounts[excluded[index]]--;
  }

  function getValue(variable) {
    if (assignment[variable] !== NONE) return assignment[variable];
    const choice = solution[variable];
    return choice !== NONE && blockCounts[choice] === 0 ? choice : NONE;
  }

  /** Returns how many members could still satisfy `clause`, or NONE when it holds already. */
  function countCandidates({ owner, members }) {
    remainingSteps -= members.length;
    if (owner !== NONE && getValue(variableOf[owner]) !== owner) return NONE;
    // A clause without an owner has every choice of its option.
    if (owner === NONE && getValue(variableOf[members[0]]) !== NONE) return NONE;
    let candidateCount = 0;
    for (let index = 0; index < members.length; index++) {
      const member = members[index];
      if (blockCounts[member] !== 0) continue;
      const variable = variableOf[member];
      const value = assignment[variable];
      if (value === member) return NONE;
      if (value !== NONE) continue;
      if (solution[variable] === member) return NONE;
      candidateCount++;
    }
    return candidateCount;
  }

  /** Returns whether the assignment extends to a solution, and calls `onSolution(path)` while it holds. */
  function repairClauses(touched, path, onSolution) {
    const violated = [];
    let nextClause = null;
    let lowestScore = Infinity;
    for (let index = 0; index < touched.length; index++) {
      const clause = touched[index];
      const candidateCount = countCandidates(clause);
      if (candidateCount === NONE) continue;
      violated.push(clause);
      // The dom/wdeg heuristic: few candidates and many past failures come first.
      if (candidateCount / clause.weight < lowestScore) {
        lowestScore = candidateCount / clause.weight;
        nextClause = clause;
      }
    }
    if (nextClause === null) {
      onSolution(path);
      return true;
    }
    if (tryMembers(nextClause, violated, path, onSolution)) return true;
    if (tryWithoutOwner(nextClause, violated, path, onSolution)) return true;
    nextClause.weight++;
    return false;
  }

  /** Tries the candidates of a clause, those that disturb the last solution least first. */
  function tryMembers({ members }, violated, path, onSolution) {
    let candidates = members;
    for (let level = 0; candidates.length > 0; level++) {
      const deferred = [];
      for (let index = 0; index < candidates.length; index++) {
        const member = candidates[index];
        if (blockCounts[member] !== 0 || assignment[variableOf[member]] !== NONE) continue;
        if (remainingSteps <= 0) return false;
        if (conflictCounts[member] > level) deferred.push(member);
        else if (tryChoice(member, violated, path, onSolution)) return true;
      }
      candidates = deferred;
    }
    return false;
  }

  function tryChoice(choice, violated, path, onSolution) {
    const touched = violated.slice();
    assignChoice(choice, touched);
    path.push(choice);
    const isSolved = repairClauses(touched, path, onSolution);
    path.pop();
    unassignChoice(choice);
    return isSolved;
  }

  /** An owner that is only inherited from the last solution can be dropped, which also satisfies its clause. */
  function tryWithoutOwner({ owner }, violated, path, onSolution) {
    if (owner === NONE || assignment[variableOf[owner]] === owner || remainingSteps <= 0) return false;
    blockCounts[owner]++;
    touchClauses(owner, violated);
    const isSolved = repairClauses(violated, path, onSolution);
    blockCounts[owner]--;
    return isSolved;
  }

  /** A search that runs out of steps has proved nothing, so it counts as satisfiable. */
  function searchWithinBudget(budget, search) {
    const stepLimit = getCallStepLimit(budget);
    remainingSteps = stepLimit;
    const isSolved = search();
    budget.remainingSteps -= stepLimit - remainingSteps;
    if (isSolved || remainingSteps > 0) return isSolved;
    budget.exhaustedCallCount++;
    return true;
  }

  /** Calls `search(touched, conflictCount)` while `choices`, which have distinct variables, are assigned. */
  function assumeChoices(choices, search) {
    const touched = unsolvedClauses.slice();
    let conflictCount = 0;
    for (let index = 0; index < choices.length; index++) {
      conflictCount += blockCounts[choices[index]];
      assignChoice(choices[index], touched);
    }
    const result = search(touched, conflictCount);
    for (let index = choices.length; index-- > 0;) unassignChoice(choices[index]);
    return result;
  }

  function storeSolution() {
    solution = solution.map((choice, variable) => getValue(variable));
    unsolvedClauses = [];
  }

  /** Returns whether a valid, complete configuration holds all of `choices`. */
  function isSatisfiable(choices, budget) {
    for (let index = 0; index < choices.length; index++)
      budget.remainingSteps -= exclusions[choices[index]].length + 1;
    return assumeChoices(
      choices,
      (touched, conflictCount) =>
        conflictCount === 0 && searchWithinBudget(budget, () => repairClauses(touched, [], storeSolution)),
    );
  }

  /** Returns the value of each variable in a configuration that holds `choices`, or null when none is found. */
  function findSolution(choices, budget) {
    const { exhaustedCallCount } = budget;
    return isSatisfiable(choices, budget) && budget.exhaustedCallCount === exhaustedCallCount
      ? solution
      : null;
  }

  /** Returns the choices that are unsatisfiable with `selected`, less the selected choice that each replaces. */
  function listUnsatisfiable(selected, budget) {
    isSatisfiable(selected, budget);
    conflictCounts = countConflicts(rules, solution);
    const isProven = variableOf.map(() => false);
    const provePath = (path) => {
      for (let index = 0; index < path.length; index++) isProven[path[index]] = true;
    };
    const ignorePath = () => {};

    return assumeChoices(selected, (touched, conflictCount) => {
      const unsatisfiable = [];
      visibleVariables.forEach((choices, variable) => {
        const replaced = assignment[variable];
        if (replaced !== NONE) unassignChoice(replaced);
        const hasConflict = conflictCount > (replaced === NONE ? 0 : blockCounts[replaced]);
        // A solution that lacks one of the selected choices proves nothing about other variables.
        const onSolution = replaced === NONE ? provePath : ignorePath;
        for (let index = 0; index < choices.length; index++) {
          const choice = choices[index];
          if (choice === replaced || isProven[choice]) continue;
          const isPossible =
            !hasConflict &&
            blockCounts[choice] === 0 &&
            searchWithinBudget(budget, () => tryChoice(choice, touched, [], onSolution));
          if (!isPossible) unsatisfiable.push(choice);
        }
        if (replaced !== NONE) assignChoice(replaced, []);
      });
      return unsatisfiable;
    });
  }

  isSatisfiable([], createStepBudget());
  return { rules, isSatisfiable, findSolution, listUnsatisfiable };
}

/** Returns the solver of a product. It is cached, so each tap reuses the last solution. */
export const getSolver = memoizeByProduct((product) => createSolver(compileRules(product)));
