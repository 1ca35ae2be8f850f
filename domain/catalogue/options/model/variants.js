import { listChoices, selectChoice } from './selections.js';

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
  const completeVariant = { ...variant };
  for (const field of INHERITED_FIELDS) completeVariant[field] ??= product[field];
  return completeVariant;
}

/** Returns `selections` with the choices of the variant `variantId`, or unchanged when the id names none. */
export function selectVariant(product, variantId, selections = []) {
  const variant = product.variants?.find(({ id }) => id === variantId);
  if (!variant) return selections;
  return listChoices(product)
    .filter(({ choice }) => variant.choiceIds.includes(choice.id))
    .reduce((result, { option, choice }) => selectChoice(result, option, choice), selections);
}
