import { buildItem } from './buildItem.js';
import { formatChoiceNames } from './messages.js';
import { isChoiceWithdrawn } from './model/choices.js';
import {
  formatCustomValue,
  isCustomisation,
  priceCustomValue,
  validateCustomValue,
} from './model/customisations.js';
import { createChoiceSelection, isOptionRequired, listRequiredChoices } from './model/selections.js';
import { hasVariants, isVariantOption, listMatchingVariants } from './model/variantMatching.js';

const MAX_EXCESS_SELECTIONS = 20;

function groupByOption(selections) {
  const selectionsByOption = new Map();
  for (const selection of selections) {
    const group = selectionsByOption.get(selection.optionId);
    if (group) group.push(selection);
    else selectionsByOption.set(selection.optionId, [selection]);
  }
  return selectionsByOption;
}

/** Where the catalogue no longer has the names, they come from the selection, as the customer saw them. */
function describeUnknown({ optionId, choiceId, value, optionName, label }, option) {
  const currentLabel = option?.choices?.find(({ id }) => id === choiceId)?.label;
  const name = `${currentLabel ?? label ?? choiceId ?? value ?? 'Your choice'} (${option?.name ?? optionName ?? optionId})`;
  return { code: 'unknown', optionId, choiceId, message: `${name} is no longer offered.` };
}

function describeMissing(option) {
  const message = `${isCustomisation(option) ? 'Enter' : 'Choose'} ${option.name}.`;
  return { code: 'missing', optionId: option.id, message };
}

function describeDuplicate(option, name) {
  return { code: 'duplicate', optionId: option.id, message: `${name} can only be chosen once.` };
}

function resolveCustomisation(option, requested, { problems, selections }) {
  if (requested.length > 1) return void problems.push(describeDuplicate(option, option.name));
  const [selection = { value: '' }] = requested;
  if (selection.choiceId !== undefined) return void problems.push(describeUnknown(selection, option));

  const value = typeof selection.value === 'string' ? selection.value.trim() : selection.value;
  if (value === '') {
    if (isOptionRequired(option)) problems.push(describeMissing(option));
    return;
  }
  const message = validateCustomValue(option, value);
  if (message) return void problems.push({ code: 'invalid', optionId: option.id, message });
  selections.push({
    optionId: option.id,
    value,
    optionName: option.name,
    label: formatCustomValue(option, value),
    priceDeltaPence: priceCustomValue(option, value),
  });
}

function resolveChoices(option, requested, { problems, selections, chosenById }) {
  if (requested.length === 0) {
    if (isOptionRequired(option)) problems.push(describeMissing(option));
    return;
  }
  const isSelect = option.kind === 'select';
  if (isSelect && requested.length > 1) problems.push(describeDuplicate(option, option.name));
  for (const choice of option.choices) {
    let requestCount = 0;
    for (const { choiceId } of requested) if (choiceId === choice.id) requestCount += 1;
    if (requestCount === 0 || isChoiceWithdrawn(choice)) continue;
    if (requestCount > 1 && !isSelect) problems.push(describeDuplicate(option, choice.label));
    chosenById.set(choice.id, { option, choice });
    selections.push(createChoiceSelection(option, choice));
  }
  for (const selection of requested) {
    if (chosenById.get(selection.choiceId)?.option !== option)
      problems.push(describeUnknown(selection, option));
  }
}

function describeRule(code, { option, choice }, predicate) {
  return { code, optionId: option.id, choiceId: choice.id, message: `${choice.label} ${predicate}.` };
}

function checkRules(product, { problems, chosenById }) {
  for (const chosen of chosenById.values()) {
    const { excludes, requiresAnyOf } = chosen.choice;
    const excludedId = excludes?.find((choiceId) => chosenById.has(choiceId));
    if (excludedId !== undefined) {
      const name = formatChoiceNames([chosenById.get(excludedId)]);
      problems.push(describeRule('incompatible', chosen, `can't be combined with ${name}`));
    }
    if (requiresAnyOf?.length > 0 && !requiresAnyOf.some((choiceId) => chosenById.has(choiceId))) {
      const names = formatChoiceNames(listRequiredChoices(product, chosen.choice), 'or');
      problems.push(describeRule('requirement', chosen, `needs ${names}`));
    }
  }
}

/** A discontinued product is reported as such by its callers, so its variants raise no problem. */
function checkVariant(product, { chosen, variants }, problems) {
  if (!hasVariants(product) || product.isDiscontinued || variants.some((variant) => !variant.isDiscontinued))
    return;
  const entries = chosen.filter(({ option }) => isVariantOption(product, option));
  const { option, choice } = entries.at(-1);
  const names = formatChoiceNames(entries, 'with');
  const message = `${names} is ${variants.length > 0 ? 'no longer' : 'not'} available.`;
  problems.push({ code: 'incompatible', optionId: option.id, choiceId: choice.id, message });
}

/** A list longer than the product can hold has a problem among the selections that are kept. */
function limitSelections({ options }, selections) {
  const capacity = options.reduce(
    (sum, { kind, choices }) => sum + (kind === 'addon' ? choices.length : 1),
    0,
  );
  return selections.slice(0, capacity + MAX_EXCESS_SELECTIONS);
}

/**
 * Validates and prices `selections` for `product`, exactly and without a search.
 * Returns the configured item (see `buildItem`), whose selections are labelled and in catalogue order.
 * It can be ordered exactly when `problems`, a list of `{ code, optionId, choiceId?, message }`, is empty.
 * A code is unknown, duplicate, missing, invalid, incompatible or requirement.
 */
export function resolveSelections(product, selections) {
  const resolution = { problems: [], selections: [], chosenById: new Map() };
  const selectionsByOption = groupByOption(limitSelections(product, selections));
  for (const option of product.options) {
    const resolveOption = isCustomisation(option) ? resolveCustomisation : resolveChoices;
    resolveOption(option, selectionsByOption.get(option.id) ?? [], resolution);
    selectionsByOption.delete(option.id);
  }
  for (const unknownSelections of selectionsByOption.values()) {
    for (const selection of unknownSelections) resolution.problems.push(describeUnknown(selection));
  }
  checkRules(product, resolution);
  const chosen = [...resolution.chosenById.values()];
  const configuration = {
    selections: resolution.selections,
    chosen,
    variants: listMatchingVariants(product, chosen),
  };
  checkVariant(product, configuration, resolution.problems);
  return Object.assign(buildItem(product, configuration), { problems: resolution.problems });
}
