/**
 * A selection is `{ optionId, choiceId }` for a select or add-on, or `{ optionId, value }` for a customisation.
 * A labelled selection adds `optionName`, `label`, `priceDeltaPence` and, for a linked product, `productSku`.
 */
import { isChoiceWithdrawn } from './choices.js';
import { isVariantOption, listMatchingVariants } from './variantMatching.js';

export function isOptionRequired(option) {
  return option.isRequired ?? option.kind === 'select';
}

export function createChoiceSelection(option, choice) {
  return {
    optionId: option.id,
    choiceId: choice.id,
    optionName: option.name,
    label: choice.label,
    priceDeltaPence: choice.priceDeltaPence ?? 0,
    productSku: choice.linkedProduct?.sku,
  };
}

const choicesByOptions = new WeakMap();

/** Returns `{ option, choice }` for every choice of a product, in catalogue order. The array is shared. */
export function listChoices({ options }) {
  if (options.length === 0) return [];
  if (!choicesByOptions.has(options)) {
    const entries = [];
    for (const option of options) for (const choice of option.choices ?? []) entries.push({ option, choice });
    choicesByOptions.set(options, entries);
  }
  return choicesByOptions.get(options);
}

/** Returns the `{ option, choice }` entries that the `requiresAnyOf` of a choice names. */
export function listRequiredChoices(product, { requiresAnyOf }) {
  const requiredIds = new Set(requiresAnyOf);
  return listChoices(product).filter(({ choice }) => requiredIds.has(choice.id));
}

export function listSelectedChoices(product, selections) {
  const optionIdsByChoiceId = new Map(selections.map(({ optionId, choiceId }) => [choiceId, optionId]));
  return listChoices(product).filter(
    ({ option, choice }) => optionIdsByChoiceId.get(choice.id) === option.id,
  );
}

/** A default is left out while it leads only to a discontinued variant or linked product. */
export function getDefaultSelections(product) {
  const defaults = listChoices(product).filter(
    ({ choice }) => choice.isDefault && !isChoiceWithdrawn(choice),
  );
  const isVariantSold = listMatchingVariants(product, defaults).some((variant) => !variant.isDiscontinued);
  return defaults
    .filter(({ option }) => isVariantSold || !isVariantOption(product, option))
    .map(({ option, choice }) => createChoiceSelection(option, choice));
}

/** Removes the selection of `choiceId`, or without one every selection of the option. */
export function removeSelection(selections, { optionId, choiceId }) {
  return selections.filter(
    (selection) =>
      selection.optionId !== optionId || (choiceId !== undefined && selection.choiceId !== choiceId),
  );
}

/** Adds `choice`, which in a select replaces the current one. */
export function selectChoice(selections, option, choice) {
  const choiceId = option.kind === 'addon' ? choice.id : undefined;
  return [
    ...removeSelection(selections, { optionId: option.id, choiceId }),
    createChoiceSelection(option, choice),
  ];
}

export function toggleChoice(selections, option, choice) {
  const remaining = removeSelection(selections, { optionId: option.id, choiceId: choice.id });
  return remaining.length < selections.length ? remaining : selectChoice(selections, option, choice);
}

/** Sets a customisation. An empty string clears it. */
export function setCustomValue(selections, option, value) {
  const otherSelections = removeSelection(selections, { optionId: option.id });
  if (value === '') return otherSelections;
  return [...otherSelections, { optionId: option.id, value, optionName: option.name }];
}

/** Returns the identity of `selections`, whatever their order and labels. */
export function getSelectionsKey(selections) {
  const parts = selections.map(({ optionId, choiceId, value }) =>
    JSON.stringify([optionId, choiceId ?? value]),
  );
  return parts.sort().join('');
}

/** Returns the identity of a basket line: its product and its selections. */
export function getLineKey({ productId, selections }) {
  return `${productId}${getSelectionsKey(selections)}`;
}

export function areDefaultSelections(product, selections) {
  return getSelectionsKey(selections) === getSelectionsKey(getDefaultSelections(product));
}
