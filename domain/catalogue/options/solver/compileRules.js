import { isOptionRequired, listChoices } from '../model/selections.js';

/** The value of a variable that holds no choice, and the `owner` of a clause that always applies. */
export const NONE = -1;

/** A select is one variable, whose value is one of its choices. Each add-on choice is a variable of its own. */
function listVariables(product, toIndexes) {
  return product.options.flatMap((option) => {
    const indexes = toIndexes((option.choices ?? []).map((choice) => choice.id));
    return option.kind === 'select' ? [indexes] : indexes.map((index) => [index]);
  });
}

/**
 * Numbers the choices of `product` in catalogue order and indexes its rules by those numbers.
 * A clause `{ owner, members }` holds when `owner` is not chosen or one of `members` is.
 */
export function compileRules(product) {
  const entries = listChoices(product);
  const indexById = new Map(entries.map(({ choice }, index) => [choice.id, index]));
  const toIndexes = (ids) => [...new Set(ids)].map((id) => indexById.get(id));

  const variables = listVariables(product, toIndexes);
  const variableOf = variables.flatMap((indexes, variable) => indexes.map(() => variable));

  const exclusions = entries.map(() => []);
  entries.forEach(({ choice }, index) => {
    for (const excluded of toIndexes(choice.excludes)) {
      exclusions[index].push(excluded);
      exclusions[excluded].push(index);
    }
  });

  const clausesByMember = entries.map(() => []);
  const createClause = (owner, memberIds) => {
    const clause = { owner, members: toIndexes(memberIds), weight: 1 };
    for (const member of clause.members) clausesByMember[member].push(clause);
    return clause;
  };
  const requiredClauses = product.options
    .filter((option) => isOptionRequired(option) && option.choices?.length > 0)
    .map(({ choices }) => choices.map((choice) => choice.id))
    .map((choiceIds) => createClause(NONE, choiceIds));
  const clauseByOwner = entries.map(({ choice }, index) =>
    choice.requiresAnyOf?.length > 0 ? createClause(index, choice.requiresAnyOf) : null,
  );

  return {
    entries,
    indexById,
    variables,
    variableOf,
    exclusions,
    requiredClauses,
    clauseByOwner,
    clausesByMember,
  };
}

/** Returns the ascending indexes of the choices in `selections` that are still offered, one per variable. */
export function toChoiceIndexes({ entries, indexById, variableOf }, selections) {
  const indexByVariable = new Map();
  for (const { optionId, choiceId } of selections) {
    const index = indexById.get(choiceId);
    if (entries[index]?.option.id === optionId) indexByVariable.set(variableOf[index], index);
  }
  return [...indexByVariable.values()].sort((left, right) => left - right);
}

/**
 * Returns the index of `choiceId` as `target`, as `others` the selected choices that it would not replace,
 * and as `excluded` those of them that exclude it directly.
 */
export function indexChoiceRequest(rules, selections, choiceId) {
  const target = rules.indexById.get(choiceId);
  const others = toChoiceIndexes(rules, selections).filter(
    (index) => rules.variableOf[index] !== rules.variableOf[target],
  );
  const exclusions = new Set(rules.exclusions[target]);
  return { target, others, excluded: others.filter((index) => exclusions.has(index)) };
}
