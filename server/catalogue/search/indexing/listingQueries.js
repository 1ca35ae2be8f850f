/** These statements are not prepared, because their best plan depends on the size of the import. */
import { UPSERT_SUMMARIES } from './summaryQueries.js';

const LOCK_KEY = `hashtext('product_listings')`;

export const CATEGORY_IDS = 'category_id || array_remove(additional_category_ids, category_id)';

/** Serializes the writers of the listings and of the search index. */
export async function lockListings(transaction) {
  await transaction.query(`SELECT pg_advisory_xact_lock(${LOCK_KEY})`);
}

export async function tryLockListings(transaction) {
  const { rows } = await transaction.query(`SELECT pg_try_advisory_xact_lock(${LOCK_KEY}) AS "isLocked"`);
  return rows[0].isLocked;
}

/**
 * Returns `listedIds`: the products of `skus`, their families and the spares that fit them, or all without `skus`.
 * `variantIds` are their variants, which have no listing.
 */
export async function listAffectedProducts(transaction, skus) {
  // Each look-up of spares would otherwise read all that the import has just written.
  await transaction.query(`SELECT gin_clean_pending_list('products_compatible_with')`);
  const { rows } = await transaction.query(
    `WITH written AS (SELECT id, family_id, sku FROM products WHERE $1::text[] IS NULL OR sku = ANY($1)),
     models AS (
       TABLE written
       UNION SELECT id, family_id, sku FROM products WHERE family_id = ANY(ARRAY(SELECT id FROM written)) AND $1 IS NOT NULL
     ), affected AS (
       SELECT coalesce(family_id, id) AS id FROM written
       UNION SELECT unnest(ARRAY(SELECT coalesce(family_id, id) FROM products WHERE compatible_with @> ARRAY[models.sku]))
       FROM models WHERE $1 IS NOT NULL
     )
     SELECT to_json(ARRAY(
       SELECT id FROM affected ORDER BY (SELECT concat(category_id, ' ', brand) FROM products WHERE id = affected.id)
     )) AS "listedIds", to_json(ARRAY(SELECT id FROM written WHERE family_id IS NOT NULL)) AS "variantIds"`,
    [skus],
  );
  return rows[0];
}

export async function listCategorySetIds(transaction, productIds) {
  const { rows } = await transaction.query(
    'SELECT DISTINCT category_set_id AS id FROM product_listings WHERE product_id = ANY($1)',
    [productIds],
  );
  return rows.map(({ id }) => id);
}

export async function insertCategorySets(transaction, productIds) {
  await transaction.query(
    `INSERT INTO category_sets (category_ids)
     SELECT ${CATEGORY_IDS} FROM products WHERE id = ANY($1) EXCEPT SELECT category_ids FROM category_sets ORDER BY 1`,
    [productIds],
  );
}

export async function updateCategorySets(transaction, setIds) {
  await transaction.query(
    `UPDATE category_sets SET
       product_count = (SELECT count(*) FROM product_listings WHERE category_set_id = category_sets.id),
       path_ids = ARRAY(
         WITH RECURSIVE path (id) AS (
           SELECT unnest(category_ids) UNION SELECT (SELECT parent_id FROM categories WHERE id = path.id) FROM path
         ) SELECT id FROM path WHERE id IS NOT NULL
       )
     WHERE id = ANY($1)`,
    [setIds],
  );
}

export async function deleteListings(transaction, productIds) {
  await transaction.query(
    `WITH summaries AS (DELETE FROM product_summaries WHERE product_id = ANY($1))
     DELETE FROM product_listings WHERE product_id = ANY($1)`,
    [productIds],
  );
}

const LISTING_COLUMNS = `product_id, rating_rank, default_rank, category_set_id, type, sku, brand, power_type,
  price_change_dates, min_prices_pence, sale_flags, location_ids, electrical_supplies, smallest_sizes`;

const buildPeriodValues = (field, type) =>
  `ARRAY(SELECT (jsonb_array_elements(price_periods) ->> '${field}')::${type})`;

/**
 * default_rank puts equipment before spares and discontinued products last. Within those it orders by the mean
 * rating after adding five ratings of 3.5, so that one good review does not outrank many.
 */
export async function upsertListings(transaction, productIds) {
  await transaction.query(
    `WITH summaries AS (${UPSERT_SUMMARIES})
     INSERT INTO product_listings AS listing (${LISTING_COLUMNS})
     SELECT listed_id, -(round(rating_avg * 1e6) * 1e6 + rating_count),
       (overview -> 'isDiscontinued')::boolean::integer * 20000 + (type = 'spare')::integer * 10000
         + 5000 - round(1000 * (rating_avg * rating_count + 17.5) / (rating_count + 5)),
       ((SELECT jsonb_object_agg(category_ids::text, id) FROM category_sets) -> (${CATEGORY_IDS})::text)::integer,
       type, sku, brand, power_type,
       price_change_dates, ${buildPeriodValues('minPriceExVatPence', 'bigint')}, ${buildPeriodValues('isOnSale', 'boolean')},
       ARRAY(SELECT * FROM select_stocked_locations(id)), ARRAY(SELECT jsonb_array_elements_text(overview -> 'electricalSupplies')),
       overview -> 'smallestSizes'
     FROM unnest($1::uuid[]) AS listed_id CROSS JOIN LATERAL (SELECT * FROM products WHERE id = listed_id LIMIT 1) AS product
     ON CONFLICT (product_id) DO UPDATE SET (${LISTING_COLUMNS}) = ROW(excluded.*) WHERE listing IS DISTINCT FROM excluded`,
    [productIds],
  );
}

/** One statement has one snapshot, so it reads the stock of every change that it deletes. */
export async function applyAvailabilityChanges(transaction) {
  await transaction.query(
    `WITH changes AS (DELETE FROM availability_changes RETURNING product_id)
     UPDATE product_listings SET location_ids = list_stocked_locations(product_id) WHERE product_id = ANY(ARRAY(
       SELECT (SELECT coalesce(family_id, id) FROM products WHERE id = changes.product_id) FROM changes
     ))`,
  );
}
