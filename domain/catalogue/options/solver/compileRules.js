import { isChoiceWithdrawn } from '../model/choices.js';
import { createChoiceSelection, isOptionRequired, listChoices } from '../model/selections.js';
import { isVariantOption } from '../model/variantMatching.js';

/** The value of a variable that holds no choice, and the `owner` of a clause that always applies. */
export const NONE = -1;

/** The variants of a family are the choices of this hidden select, which comes after the product's options. */
const VARIANT_OPTION = { kind: 'select' };

/** Returns the indexes of the choices of each option that has any. */
function groupIndexesByOption(entries) {
  const indexesByOption = new Map();
  entries.forEach(({ option }, index) => {
    if (!indexesByOption.has(option)) indexesByOption.set(option, []);
    indexesByOption.get(option).push(index);
  });
  return indexesByOption;
}

/** An exclusion holds both ways. A variant excludes every choice of the variant options but its own. */
function indexExclusions(product, entries, toIndexes) {
  const variantChoiceIds = listChoices(product)
    .filter(({ option }) => isVariantOption(product, option))
    .map(({ choice }) => choice.id);
  const exclusions = entries.map(() => []);
  entries.forEach(({ choice, variant }, index) => {
    const excludedIds = variant
      ? variantChoiceIds.filter((id) => !variant.choiceIds.includes(id))
      : choice.excludes;
    for (const excluded of toIndexes(excludedIds)) {
      exclusions[index].push(excluded);
      exclusions[excluded].push(index);
    }
  });
  return exclusions;
}

/** A clause `{ owner, members }` holds when `owner` is not chosen or one of `members` is. */
function indexClauses(entries, indexesByOption, toIndexes) {
  const clausesByMember = entries.map(() => []);
  const createClause = (owner, members) => {
    const clause = { owner, members, weight: 1 };
    for (const member of members) clausesByMember[member].push(clause);
    return clause;
  };
  const requiredClauses = [...indexesByOption]
    .filter(([option]) => isOptionRequired(option))
    .map(([, indexes]) => createClause(NONE, indexes));
  const clauseByOwner = entries.map(({ choice }, index) =>
    choice.requiresAnyOf?.length > 0 ? createClause(index, toIndexes(choice.requiresAnyOf)) : null,
  );
  return { requiredClauses, clauseByOwner, clausesByMember };
}

/** Returns what an entry adds to the unit price, or null when it makes the item quote-only. */
function getEntryPrice(product, { option, choice, variant }) {
  if (variant) return variant.priceExVatPence;
  const isQuoteOnly = choice.linkedProduct?.priceExVatPence === null && !isVariantOption(product, option);
  return isQuoteOnly ? null : (choice.priceDeltaPence ?? 0);
}

function listVariantEntries({ variants }) {
  return (variants ?? []).map((variant) => ({ option: VARIANT_OPTION, choice: {}, variant }));
}

/** Returns the `prices` of `compileRules` alone. */
export function listEntryPrices(
  product,
  entries = [...listChoices(product), ...listVariantEntries(product)],
) {
  return entries.map((entry) => getEntryPrice(product, entry));
}

/** Numbers the choices of `product` in catalogue order, then its variants, and indexes its rules by those numbers. */
export function compileRules(product) {
  const choiceEntries = listChoices(product);
  const entries = [...choiceEntries, ...listVariantEntries(product)];
  const indexById = new Map(choiceEntries.map(({ choice }, index) => [choice.id, index]));
  const toIndexes = (ids) => [...new Set(ids)].map((id) => indexById.get(id));
  const indexesByOption = groupIndexesByOption(entries);
  // A select is one variable, whose value is one of its choices. Each add-on choice is a variable of its own.
  const variables = [...indexesByOption].flatMap(([option, indexes]) =>
    option.kind === 'select' ? [indexes] : indexes.map((index) => [index]),
  );
  return {
    entries,
    indexById,
    variantIndexes: indexesByOption.get(VARIANT_OPTION) ?? [],
    variables,
    variableOf: variables.flatMap((indexes, variable) => indexes.map(() => variable)),
    prices: listEntryPrices(product, entries),
    isWithdrawn: entries.map(
      ({ choice, variant }) => Boolean(variant?.isDiscontinued) || isChoiceWithdrawn(choice),
    ),
    exclusions: indexExclusions(product, entries, toIndexes),
    ...indexClauses(entries, indexesByOption, toIndexes),
  };
}

/** Returns the selections that the choice indexes `choices` stand for. */
export function toSelections({ entries }, choices) {
  return choices
    .map((index) => entries[index])
    .filter(({ variant }) => !variant)
    .map(({ option, choice }) => createChoiceSelection(option, choice));
}

/** Returns the ascending indexes of the choices in `selections` that are still offered, one per variable. */
export function toChoiceIndexes({ entries, indexById, variableOf, isWithdrawn }, selections) {
  const indexByVariable = new Map();
  for (const { optionId, choiceId } of selections) {
    const index = indexById.get(choiceId);
    if (entries[index]?.option.id === optionId && !isWithdrawn[index])
      indexByVariable.set(variableOf[index], index);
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
