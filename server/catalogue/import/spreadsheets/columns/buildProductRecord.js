import { formatCategoryPath, LIST_SEPARATOR } from './references.js';

/** A variant always has its family's value for these. */
export const FAMILY_FIELDS = [
  'type',
  'brand',
  'vatRate',
  'optionSetIds',
  'configurable',
  'additionalCategoryIds',
];

/** Returns a stored product with the fields of PRODUCT_COLUMNS, as its row in the export has them. */
export function buildProductRecord(product, { categoriesById, setReferencesById }) {
  // V8 is slow to add properties to a copy that a spread made.
  const record = Object.assign({}, product);
  if (product.familySku) for (const field of FAMILY_FIELDS) record[field] = undefined;
  if (product.hasVariants) record.priceExVatPence ??= undefined;
  const categoryIds = record.categoryId ? [record.categoryId, ...(record.additionalCategoryIds ?? [])] : [];
  record.categoryPaths = categoryIds.map((id) => formatCategoryPath(id, categoriesById)).join(LIST_SEPARATOR);
  record.optionSetNames = record.optionSetIds?.map((id) => setReferencesById.get(id)).join(LIST_SEPARATOR);
  return record;
}
