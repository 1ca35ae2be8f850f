/** These statements are not prepared, because their best plan depends on the size of the import. */

const LOCK_KEY = `hashtext('product_listings')`;

/** Serializes the writers of the listings and of the search index. */
export async function lockListings(transaction) {
  await transaction.query(`SELECT pg_advisory_xact_lock(${LOCK_KEY})`);
}

export async function tryLockListings(transaction) {
  const { rows } = await transaction.query(`SELECT pg_try_advisory_xact_lock(${LOCK_KEY}) AS "isLocked"`);
  return rows[0].isLocked;
}

export async function deleteListings(transaction, productIds) {
  await transaction.query(
    `WITH summaries AS (DELETE FROM product_summaries WHERE product_id = ANY($1))
     DELETE FROM product_listings WHERE product_id = ANY($1)`,
    [productIds],
  );
}

/** The columns of product_listings that `buildListing` gives, with their types. */
const BUILT_COLUMNS = {
  product_id: 'uuid',
  rating_rank: 'bigint',
  default_rank: 'integer',
  category_set_id: 'integer',
  type: 'text',
  sku: 'text',
  brand: 'text',
  power_types: 'text[]',
  price_change_dates: 'date[]',
  min_prices_pence: 'bigint[]',
  sale_flags: 'boolean[]',
  electrical_supplies: 'text[]',
  smallest_sizes: 'jsonb',
  builds: 'listing_build[]',
};
const LISTING_COLUMNS = `${Object.keys(BUILT_COLUMNS)}, location_ids`;
const SUMMARY_COLUMNS = 'product_id, has_variants, stock_item_ids, price_change_dates, json_members';

const buildUpsert = (
  table,
  columns,
) => `INSERT INTO ${table} AS stored (${columns}) SELECT ${columns} FROM listings
  ON CONFLICT (product_id) DO UPDATE SET (${columns}) = (SELECT ${columns} FROM (SELECT excluded.*) AS listing)
  WHERE stored IS DISTINCT FROM excluded`;

const UPSERT_LISTINGS = `WITH listings AS (
    SELECT *, stock_item_ids <> ARRAY[product_id] AS has_variants,
      ARRAY(SELECT * FROM select_stocked_locations(stock_item_ids) WHERE NOT is_discontinued) AS location_ids
    FROM jsonb_to_recordset($1) AS listing (${Object.entries(BUILT_COLUMNS).map((column) => column.join(' '))},
      is_discontinued boolean, stock_item_ids uuid[], json_members text[])
  ), summaries AS (${buildUpsert('product_summaries', SUMMARY_COLUMNS)})
  ${buildUpsert('product_listings', LISTING_COLUMNS)}`;

/** Stores results of `buildListing` with their present stock. The caller holds the lock of `lockListings`. */
export async function upsertListings(transaction, listings) {
  await transaction.query(UPSERT_LISTINGS, [JSON.stringify(listings)]);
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

/** Stores the availability of the products that sold out or returned. Until then, lists compute it as they read. */
export async function refreshAvailability(transaction) {
  await lockListings(transaction);
  await applyAvailabilityChanges(transaction);
}
