/** Each query reads only the products that it is given, so that a small import costs the same in any catalogue. */
import { queryRow, queryRows } from '../../../platform/database/query.js';
import { buildSelectList } from './productColumns.js';

/** Not prepared, because the select list depends on the file. One JSON value is the fastest for the driver to read. */
async function selectProducts(database, fields, condition, values) {
  const { rows } = await database.query(
    `SELECT coalesce(json_agg(product), '[]') AS products
     FROM (SELECT ${buildSelectList(['id', 'sku', ...fields])} FROM products WHERE ${condition}) AS product`,
    values,
  );
  return rows[0].products;
}

/** Returns `id`, `sku` and `fields` for each of `skus` that is stored. An inherited price is undefined. */
export async function listProductValues(database, skus, fields) {
  if (skus.length === 0) return [];
  const products = await selectProducts(database, ['inheritsPrice', ...fields], 'sku = ANY($1)', [skus]);
  for (const product of products) if (product.inheritsPrice) product.priceExVatPence = undefined;
  return products;
}

/** Returns `{ id, sku, brand, familySku, variantSkus }` for each product whose normalized SKU is in `skuKeys`. */
export function listProductsBySkuKey(database, skuKeys) {
  return selectProducts(database, ['brand', 'familySku', 'variantSkus'], 'sku_key = ANY($1)', [skuKeys]);
}

export async function hasUnderivedProducts(database) {
  return Boolean(await queryRow(database, 'SELECT FROM products WHERE sku_key IS NULL LIMIT 1'));
}

/** Returns the SKU of every product but the variants, by category. */
export async function listListedSkus(database) {
  const rows = await queryRows(
    database,
    'SELECT sku FROM products WHERE family_id IS NULL ORDER BY category_id, brand',
  );
  return rows.map(({ sku }) => sku);
}

/** Returns the SKUs of the products, other than variants, that fit any of `modelSkus`. */
export async function listSpareSkus(database, modelSkus) {
  const { rows } = await database.query(
    `SELECT DISTINCT sku FROM unnest($1::text[]) AS model_sku,
       LATERAL (SELECT sku, family_id FROM products WHERE compatible_with @> ARRAY[model_sku] OFFSET 0) AS spare
     WHERE family_id IS NULL`,
    [modelSkus],
  );
  return rows.map(({ sku }) => sku);
}

/** OFFSET 0 keeps it one index search per value. The first condition is that of the column's partial index. */
function listArrayMatches(database, column, values) {
  return queryRows(
    database,
    `SELECT value, sku FROM unnest($1::text[]) AS value,
       LATERAL (SELECT sku FROM products WHERE ${column} <> '{}' AND ${column} @> ARRAY[value] OFFSET 0) AS product`,
    [values],
  );
}

/** Each returns `{ value, sku }` for every product that has one of the values. */
export const listBarcodeOwners = (database, barcodeKeys) =>
  listArrayMatches(database, 'barcode_keys', barcodeKeys);
export const listLinkingProducts = (database, skus) => listArrayMatches(database, 'linked_skus', skus);
export const listOptionSetUsers = (database, setIds) => listArrayMatches(database, 'option_set_ids', setIds);

/** Returns `{ name, isKept }` for each brand. It is kept when a product outside `rebrandedSkus` has it. */
export async function listStoredBrands(database, rebrandedSkus) {
  // The recursion skips through the index, one entry per brand. Not prepared, so that the SKUs are hashed.
  const { rows } = await database.query(
    `WITH RECURSIVE brands (name) AS (
       SELECT min(brand COLLATE "C") FROM products
       UNION ALL
       SELECT (SELECT min(brand COLLATE "C") FROM products WHERE brand COLLATE "C" > name) FROM brands WHERE name IS NOT NULL
     )
     SELECT name, (
       SELECT brand FROM products WHERE brand COLLATE "C" >= name AND (brand <> name OR (family_id IS NULL AND sku <> ALL($1)))
       ORDER BY brand COLLATE "C" LIMIT 1
     ) IS NOT DISTINCT FROM name AS "isKept"
     FROM brands WHERE name IS NOT NULL`,
    [rebrandedSkus],
  );
  return rows;
}

export function listStoredCategories(database) {
  return queryRows(
    database,
    `SELECT id, name, parent_id AS "parentId", image_url AS "imageUrl", delivery_class AS "deliveryClass",
       sort_index AS "sortIndex"
     FROM categories ORDER BY sort_index, id`,
  );
}

/** Returns the sets with `setIds`, or all of them. */
export async function listStoredOptionSets(database, setIds) {
  if (!setIds) return queryRows(database, 'SELECT id, name, options FROM option_sets ORDER BY name, id');
  if (setIds.length === 0) return [];
  return queryRows(database, 'SELECT id, name, options FROM option_sets WHERE id = ANY($1)', [setIds]);
}

/** Returns `{ kind, url }` for each of `contentHashes` that is stored. */
export function listStoredMedia(database, contentHashes) {
  return queryRows(
    database,
    `SELECT DISTINCT CASE WHEN content_type LIKE 'image/%' THEN 'image' ELSE 'document' END AS kind,
       '/media/' || content_hash AS url
     FROM media_files WHERE content_hash = ANY($1)`,
    [contentHashes],
  );
}
