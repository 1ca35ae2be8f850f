import { queryRow, queryRows } from '../../platform/database/query.js';

/** Returns the named sections of the shop settings as one object. */
export async function getSettings(database, sections) {
  const { settings } = await queryRow(
    database,
    'SELECT json_object_agg(section, value) AS settings FROM shop_settings WHERE section = ANY($1)',
    [sections],
  );
  return settings;
}

export async function updateSettings(database, settings) {
  await queryRow(database, 'UPDATE shop_settings SET value = $1::jsonb -> section WHERE $1 ? section', [
    settings,
  ]);
}

/** Deletes each depot that is not in `depots`, and returns its `{ id, stockedSkus, openOrderNumbers }`. */
export function deleteUnlistedDepots(transaction, depots) {
  return queryRows(
    transaction,
    `DELETE FROM depots WHERE id <> ALL($1) RETURNING id,
       ARRAY(
         SELECT sku FROM stock_levels JOIN products ON products.id = product_id
         WHERE location_id = depots.id AND on_hand_quantity > 0 ORDER BY sku
       ) AS "stockedSkus",
       ARRAY(
         SELECT number FROM orders
         WHERE depot ->> 'id' = depots.id AND status NOT IN ('completed', 'cancelled') ORDER BY number
       ) AS "openOrderNumbers"`,
    [depots.map(({ id }) => id)],
  );
}
