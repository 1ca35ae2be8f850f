import { cleanPendingLists } from '../../../platform/database/cleanPendingLists.js';
import { queryRows } from '../../../platform/database/query.js';
import { PRODUCT_DEFAULTS } from '../validation/productSchema.js';
import { toColumnValues, WRITTEN_COLUMNS } from './productColumns.js';

/** Runs catalogue and settings imports one at a time, so that each validates the state that it changes. */
export async function lockImports(transaction) {
  await queryRows(transaction, `SELECT pg_advisory_xact_lock(hashtext('imports'))`);
}

/**
 * Runs `operation`, which may compute for minutes between statements, without PostgreSQL ending `transaction` as
 * abandoned. The caller must hold no lock that a customer can wait for.
 */
export async function runWithLongIdleTimeout(transaction, operation) {
  await transaction.query(`SET LOCAL idle_in_transaction_session_timeout = '30min'`);
  const result = await operation();
  await transaction.query('SET LOCAL idle_in_transaction_session_timeout TO DEFAULT');
  return result;
}

export async function upsertCategories(transaction, categories) {
  await queryRows(
    transaction,
    `INSERT INTO categories (id, name, parent_id, image_url, delivery_class, sort_index)
     SELECT * FROM jsonb_to_recordset($1)
       AS category (id text, name text, "parentId" text, "imageUrl" text, "deliveryClass" text, "sortIndex" integer)
     ON CONFLICT (id) DO UPDATE SET (name, parent_id, image_url, delivery_class, sort_index) =
       (excluded.name, excluded.parent_id, excluded.image_url, excluded.delivery_class, excluded.sort_index)`,
    [JSON.stringify(categories)],
  );
}

export async function updateEffectiveDeliveryClasses(transaction) {
  await queryRows(
    transaction,
    `WITH RECURSIVE tree (category_id, class) AS (
       SELECT id, delivery_class FROM categories WHERE parent_id IS NULL
       UNION ALL
       SELECT id, coalesce(delivery_class, class) FROM tree JOIN categories ON parent_id = category_id
     )
     UPDATE categories SET effective_delivery_class = class FROM tree
     WHERE id = category_id AND effective_delivery_class IS DISTINCT FROM class`,
  );
}

export async function upsertOptionSets(transaction, optionSets) {
  await queryRows(
    transaction,
    `INSERT INTO option_sets SELECT * FROM jsonb_populate_recordset(NULL::option_sets, $1)
     ON CONFLICT (id) DO UPDATE SET (name, options) = (excluded.name, excluded.options)`,
    [JSON.stringify(optionSets)],
  );
}

export async function insertProducts(transaction, rows) {
  await queryRows(
    transaction,
    `INSERT INTO products (id, sku, ${WRITTEN_COLUMNS})
     SELECT id, sku, ${WRITTEN_COLUMNS}
     FROM jsonb_populate_recordset(jsonb_populate_record(NULL::products, $2), $1)`,
    [JSON.stringify(rows.map(toColumnValues)), toColumnValues({ fields: PRODUCT_DEFAULTS })],
  );
}

/** Applies patches, each an `id` plus the fields to set. Not prepared, because it names only their columns. */
export async function updateProducts(transaction, patches) {
  if (patches.length === 0) return;
  const rows = patches.map(toColumnValues);
  const columns = WRITTEN_COLUMNS.filter((column) => rows.some((row) => row[column] !== undefined));
  await transaction.query(
    `UPDATE products SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(products, patch))
     FROM jsonb_array_elements($1) AS patch WHERE products.id = (patch ->> 'id')::uuid`,
    [JSON.stringify(rows)],
  );
}

export const cleanProductIndexes = (transaction) =>
  cleanPendingLists(transaction, ['products_compatible_with']);

export async function analyzeCatalogueTables(transaction) {
  await transaction.query(
    `ANALYZE (SKIP_LOCKED) stock_levels, categories,
       products (id, sku, sku_key, family_id, type, category_id, compatible_with)`,
  );
}
