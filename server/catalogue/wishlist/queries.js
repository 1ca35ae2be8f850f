import { queryRow, queryRows } from '../../platform/database/query.js';

const COLUMNS = `wishlist_items.id, wishlist_items.product_id AS "productId",
  configuration_id AS "configurationId", added_at AS "addedAt"`;

const ENTRY_QUERY = `SELECT ${COLUMNS}, selections
  FROM wishlist_items LEFT JOIN configurations ON configurations.id = configuration_id
  WHERE wishlist_items.user_id = $1`;

/** Returns the entries of `userId`, newest first. `selections` is null for a plain product. */
export function listWishlistEntries(database, userId) {
  return queryRows(database, `${ENTRY_QUERY} ORDER BY added_at DESC, wishlist_items.id`, [userId]);
}

export function findWishlistEntry(database, userId, id) {
  return queryRow(database, `${ENTRY_QUERY} AND wishlist_items.id = $2`, [userId, id]);
}

export function insertWishlistEntry(database, { id, userId, productId, configurationId, addedAt }) {
  return queryRow(
    database,
    `INSERT INTO wishlist_items (id, user_id, product_id, configuration_id, added_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${COLUMNS}`,
    [id, userId, productId, configurationId, addedAt],
  );
}

export function deleteWishlistEntries(database, userId, ids) {
  return queryRows(database, 'DELETE FROM wishlist_items WHERE user_id = $1 AND id = ANY($2) RETURNING id', [
    userId,
    ids,
  ]);
}

export function deleteUserWishlist(database, userId) {
  return queryRows(database, 'DELETE FROM wishlist_items WHERE user_id = $1', [userId]);
}
