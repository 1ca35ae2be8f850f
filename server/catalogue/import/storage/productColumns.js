/** Maps the fields of a product to the columns of `products`, which have the same names in snake case. */
import { productSchema } from '../validation/productSchema.js';

const toColumnName = (field) => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** The fields that a file sets and a row stores. */
export const FILE_FIELDS = [...Object.keys(productSchema.shape), 'choiceIds'].filter(
  (field) => !['sku', 'stock', 'depotStock', 'variants'].includes(field),
);

/** The fields that derivation/deriveWrites.js calculates. */
export const DERIVED_FIELDS = [
  'skuKey',
  'barcodeKeys',
  'familyId',
  'inheritsPrice',
  'variantLabel',
  'hasVariants',
  'linkedSkus',
  'ratingAvg',
  'ratingCount',
  'pricePeriods',
  'priceChangeDates',
  'overview',
];

/** A list shows this many of a product's specifications. */
export const SUMMARY_SPECIFICATION_COUNT = 2;

const WRITTEN_FIELDS = [...FILE_FIELDS, ...DERIVED_FIELDS];
export const WRITTEN_COLUMNS = WRITTEN_FIELDS.map(toColumnName);

const COLUMNS_BY_FIELD = new Map(
  ['id', 'sku', ...WRITTEN_FIELDS].map((field) => [field, toColumnName(field)]),
);

const EXPRESSIONS_BY_FIELD = new Map([
  ...COLUMNS_BY_FIELD,
  ['familySku', '(SELECT sku FROM products AS family WHERE id = products.family_id)'],
  [
    'variantSkus',
    'ARRAY(SELECT sku FROM products AS variant WHERE products.has_variants AND family_id = products.id)',
  ],
  [
    'summarySpecifications',
    `jsonb_path_query_array(specifications, '$[0 to ${SUMMARY_SPECIFICATION_COUNT - 1}]')`,
  ],
  [
    'textHash',
    `(SELECT replace(text_hash::text, '-', '') FROM search_entries WHERE product_id = products.id)`,
  ],
  ['reviewRatings', `jsonb_path_query_array(reviews, '$[*].rating')`],
  [
    'customerRatings',
    `ARRAY(SELECT rating FROM customer_reviews WHERE product_id = products.id AND status = 'published')`,
  ],
  [
    'stockLevels',
    `(SELECT json_object_agg(location_id, json_build_object('onHand', on_hand_quantity, 'reserved', reserved_quantity))
      FROM stock_levels WHERE product_id = products.id)`,
  ],
]);

/** Returns the select list for those of `fields` that can be read from a row of `products`. */
export function buildSelectList(fields) {
  return [...new Set(fields)]
    .filter((field) => EXPRESSIONS_BY_FIELD.has(field))
    .map((field) => `${EXPRESSIONS_BY_FIELD.get(field)} AS "${field}"`)
    .join(', ');
}

// V8 turns an object that gains this many computed keys into a hash table, which is slow to serialize.
const EMPTY_ROW = Object.fromEntries([...COLUMNS_BY_FIELD.values()].map((column) => [column, undefined]));

export function toColumnValues({ fields, derivedFields }) {
  const row = { ...EMPTY_ROW };
  for (const values of [fields, derivedFields]) {
    for (const field in values) {
      const column = COLUMNS_BY_FIELD.get(field);
      if (column) row[column] = values[field];
    }
  }
  return row;
}
