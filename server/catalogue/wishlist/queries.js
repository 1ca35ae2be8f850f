import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { queryRow, queryRows } from '../../platform/database/query.js';

const COLUMNS = `wishlist_items.id, wishlist_items.product_id AS "productId",
  configuration_id AS "configurationId", added_at AS "addedAt"`;

/** Returns the entries of `userId`, newest first. `selections` is null for a plain product. */
export function listWishlistEntries(database, userId) {
  return queryRows(
    database,
    `SELECT ${COLUMNS}, selections,
       (SELECT coalesce(max(available_quantity), 0) FROM stock_levels
        WHERE product_id = wishlist_items.product_id AND location_id <> $2) AS "collectionStock"
     FROM wishlist_items LEFT JOIN configurations ON configurations.id = configuration_id
     WHERE wishlist_items.user_id = $1 ORDER BY added_at DESC, wishlist_items.id`,
    [userId, WAREHOUSE_ID],
  );
}

export async function countWishlistEntries(database, userId) {
  const { count } = await queryRow(database, 'SELECT count(*)::int FROM wishlist_items WHERE user_id = $1', [
    userId,
  ]);
  return count;
}

/** Adding an entry again keeps its id and moves it to the top. */
export function upsertWishlistEntry(database, { userId, productId, configurationId, addedAt }) {
  return queryRow(
    database,
    `INSERT INTO wishlist_items (user_id, product_id, configuration_id, added_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, coalesce(configuration_id, product_id)) DO UPDATE SET added_at = excluded.added_at
     RETURNING ${COLUMNS}`,
    [userId, productId, configurationId, addedAt],
  );
}

export function deleteWishlistEntry(database, userId, id) {
  return queryRow(database, 'DELETE FROM wishlist_items WHERE user_id = $1 AND id = $2 RETURNING id', [
    userId,
    id,
  ]);
}

export function deleteUserWishlist(database, userId) {
  return queryRows(database, 'DELETE FROM wishlist_items WHERE user_id = $1', [userId]);
}
