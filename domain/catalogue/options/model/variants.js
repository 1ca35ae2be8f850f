import { createChoiceSelection, listChoices } from './selections.js';

export const MAX_PRODUCT_VARIANTS = 500;

/** An assembled variant has one of these fields only where it gives its own value. */
export const INHERITED_FIELDS = [
  'title',
  'description',
  'partNumber',
  'images',
  'documents',
  'specifications',
  'dimensionsMm',
  'weightKg',
  'powerType',
  'powerKw',
  'gasKw',
  'dutyHoursPerDay',
  'gasType',
  'electricalSupply',
  'warrantyMonths',
  'leadTimeDays',
  'backorderDays',
  'deliveryClass',
  'isMadeToOrder',
];

/** Returns `variant` with the fields that it takes from its family filled in. */
export function inheritFields(product, variant) {
  // V8 is slow to add properties to a copy that a spread made.
  const completeVariant = Object.assign({}, variant);
  for (const field of INHERITED_FIELDS) completeVariant[field] ??= product[field];
  return completeVariant;
}

/**
 * Returns `selections` with the choices of the variant `variantId`, or unchanged when the id names none.
 * A choice that the customer made wins over the variant's, so that grouping products never changes a gas type.
 */
export function selectVariant(product, variantId, selections = []) {
  const variant = product.variants?.find(({ id }) => id === variantId);
  if (!variant) return selections;
  const impliedSelections = listChoices(product)
    .filter(({ choice }) => variant.choiceIds.includes(choice.id))
    .filter(({ option }) => !selections.some(({ optionId }) => optionId === option.id))
    .map(({ option, choice }) => createChoiceSelection(option, choice));
  return [...impliedSelections, ...selections];
}
