import { queryRows } from '../../../platform/database/query.js';
import { PRODUCT_DEFAULTS, productSchema } from '../validation/productSchema.js';

const toColumnName = (field) => field.replace(/[A-Z]/g, '_$&').toLowerCase();

const PRODUCT_FIELDS = [...Object.keys(productSchema.shape), 'ratingAvg', 'ratingCount'].filter(
  (field) => !['sku', 'stock', 'depotStock'].includes(field),
);
const PRODUCT_COLUMNS = PRODUCT_FIELDS.map(toColumnName).join(', ');
const COLUMNS_BY_FIELD = new Map(
  ['id', 'sku', ...PRODUCT_FIELDS].map((field) => [field, toColumnName(field)]),
);

function toColumnValues(product) {
  const row = {};
  for (const field in product) row[COLUMNS_BY_FIELD.get(field)] = product[field];
  return row;
}

/** Returns the JSON that `insertProducts` and `updateProducts` take. */
export function serializeProducts(products) {
  return JSON.stringify(products.map(toColumnValues));
}

/** Runs catalogue and settings imports one at a time, so that each validates the state that it changes. */
export async function lockImports(transaction) {
  await queryRows(transaction, `SELECT pg_advisory_xact_lock(hashtext('imports'))`);
}

/** Compiling a bulk statement takes longer than running it. */
export async function disableJit(transaction) {
  await transaction.query('SET LOCAL jit = off');
}

export function listStoredCategories(database) {
  return queryRows(
    database,
    'SELECT id, name, parent_id AS "parentId", image_url AS "imageUrl", sort_index AS "sortIndex" FROM categories',
  );
}

export function listStoredProducts(database) {
  return queryRows(database, 'SELECT id, sku, brand, to_json(barcodes) AS barcodes FROM products');
}

/** Returns `sku`, the stored values of `fields` (a Set), and `onHandQuantities` by location id. */
export async function listProductValues(database, productIds, fields) {
  const columns = PRODUCT_FIELDS.filter((field) => fields.has(field)).map(
    (field) => `${toColumnName(field)} AS "${field}"`,
  );
  // Not prepared, because the column list depends on the file.
  const { rows } = await database.query(
    `SELECT ${['sku', ...columns].join(', ')}, (
       SELECT coalesce(json_object_agg(location_id, on_hand_quantity), '{}') FROM stock_levels WHERE product_id = products.id
     ) AS "onHandQuantities"
     FROM products WHERE id = ANY($1)`,
    [productIds],
  );
  return rows;
}

export async function upsertCategories(transaction, categories) {
  await queryRows(
    transaction,
    `INSERT INTO categories (id, name, parent_id, image_url, sort_index)
     SELECT * FROM jsonb_to_recordset($1)
       AS category (id text, name text, "parentId" text, "imageUrl" text, "sortIndex" integer)
     ON CONFLICT (id) DO UPDATE SET (name, parent_id, image_url, sort_index) =
       (excluded.name, excluded.parent_id, excluded.image_url, excluded.sort_index)`,
    [JSON.stringify(categories)],
  );
}

export async function insertProducts(transaction, productsJson) {
  await queryRows(
    transaction,
    `INSERT INTO products (id, sku, ${PRODUCT_COLUMNS})
     SELECT id, sku, ${PRODUCT_COLUMNS}
     FROM jsonb_populate_recordset(jsonb_populate_record(NULL::products, $2), $1)`,
    [productsJson, toColumnValues(PRODUCT_DEFAULTS)],
  );
}

/** Applies patches, each an `id` plus the fields to set. Other columns keep their values. */
export async function updateProducts(transaction, patchesJson) {
  await queryRows(
    transaction,
    `UPDATE products SET (${PRODUCT_COLUMNS}) = (SELECT ${PRODUCT_COLUMNS} FROM jsonb_populate_record(products, patch))
     FROM jsonb_array_elements($1) AS patch WHERE products.id = (patch ->> 'id')::uuid`,
    [patchesJson],
  );
}

export async function analyzeCatalogueTables(transaction) {
  await transaction.query(
    'ANALYZE (SKIP_LOCKED) products (id, sku, type, category_id, compatible_with), stock_levels, categories',
  );
}
