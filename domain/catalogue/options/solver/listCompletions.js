import { isOptionRequired } from '../model/selections.js';
import { NONE } from './compileRules.js';
import { isBudgetSpent } from './stepBudget.js';

/** The customer fills a required select without a default, such as the gas type, unless one choice remains. */
function isRefilled(option) {
  return (
    option.kind === 'select' && isOptionRequired(option) && option.choices.some((choice) => choice.isDefault)
  );
}

/** Returns those of `candidates` that can be added to `choices`, stopping at `limit` of them. */
function listAddableChoices({ solver, budget }, choices, candidates, limit = Infinity) {
  const { variableOf } = solver.rules;
  const assignedVariables = new Set(choices.map((choice) => variableOf[choice]));
  const addable = [];
  for (const choice of candidates) {
    if (addable.length === limit) break;
    if (!assignedVariables.has(variableOf[choice]) && solver.isSatisfiable([...choices, choice], budget))
      addable.push(choice);
  }
  return addable;
}

/** Adds each choice that alone can meet a requirement or fill an emptied option, and counts the clauses left unmet. */
function addForcedChoices(search, choices) {
  const requirements = choices.flatMap((choice) => search.solver.rules.clauseByOwner[choice] ?? []);
  const chosen = new Set(choices);
  const unmetClauses = [...search.emptiedClauses, ...requirements].filter(
    ({ members }) => !members.some((member) => chosen.has(member)),
  );
  for (const { members } of unmetClauses) {
    if (isBudgetSpent(search.budget)) break;
    const addable = listAddableChoices(search, choices, members, 2);
    if (addable.length === 1) return addForcedChoices(search, [...choices, ...addable]);
  }
  return { choices, unmetCount: unmetClauses.length };
}

function* refillVariables(search, choices, [variable, ...otherVariables]) {
  if (variable === undefined || isBudgetSpent(search.budget)) return yield addForcedChoices(search, choices);
  const { variables, prices } = search.solver.rules;
  const candidates = listAddableChoices(search, choices, variables[variable]);
  for (const choice of candidates.sort((left, right) => prices[left] - prices[right])) {
    yield* refillVariables(search, [...choices, choice], otherVariables);
    if (isBudgetSpent(search.budget)) return;
  }
}

/**
 * Yields `{ choices, unmetCount }` for each way to extend the satisfiable `kept` choices after `removed` have gone.
 * `unmetCount` is the number of requirements and emptied options that the customer has still to decide.
 * Past `budget` it yields one more result, which may leave a select empty.
 */
export function listCompletions(solver, { kept, removed }, budget) {
  const { entries, variableOf, clausesByMember } = solver.rules;
  const emptiedClauses = new Set(
    removed.flatMap((choice) => clausesByMember[choice]).filter(({ owner }) => owner === NONE),
  );
  const variables = removed
    .filter((choice) => isRefilled(entries[choice].option))
    .map((choice) => variableOf[choice]);
  return refillVariables({ solver, budget, emptiedClauses }, kept, variables);
}
