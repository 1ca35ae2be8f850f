import { INHERITED_FIELDS } from '@hobandhatch/domain/catalogue/options/model/variants.js';

const isEmpty = (value) => value == null || value.length === 0;

/** Returns the values that make the row `variant` a complete product without its `family`. */
export function getInheritedValues(variant, family) {
  const inheritedFields = [...INHERITED_FIELDS, 'categoryId'].filter(
    (field) => field in family && isEmpty(variant[field]),
  );
  return {
    ...Object.fromEntries(inheritedFields.map((field) => [field, family[field]])),
    title: variant.title ?? `${family.title}, ${variant.variantLabel}`,
    isDiscontinued: variant.isDiscontinued || family.isDiscontinued,
    ...(variant.priceExVatPence === undefined && {
      priceExVatPence: family.priceExVatPence ?? null,
      sale: variant.sale ?? family.sale,
    }),
  };
}
