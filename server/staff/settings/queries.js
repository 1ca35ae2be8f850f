import { queryRows } from '../../platform/database/query.js';

/** Returns `{ id, stockedSkus, openOrderNumbers }` for each of `depotIds`. Only its variants hold a family's stock. */
export function listDepotUsage(database, depotIds) {
  return queryRows(
    database,
    `SELECT depot_id AS id,
       ARRAY(
         SELECT sku FROM stock_levels JOIN products ON products.id = product_id
         WHERE location_id = listed.depot_id AND on_hand_quantity > 0 AND NOT has_variants ORDER BY sku
       ) AS "stockedSkus",
       ARRAY(
         SELECT number FROM orders
         WHERE depot ->> 'id' = listed.depot_id AND status NOT IN ('completed', 'cancelled') ORDER BY number
       ) AS "openOrderNumbers"
     FROM unnest($1::text[]) AS listed (depot_id)`,
    [depotIds],
  );
}

export function listSettingsEdits(database) {
  return queryRows(
    database,
    `SELECT section, base_value AS "baseValue", staff_accounts.name AS "staffName", edited_at AS "editedAt"
     FROM settings_edits JOIN staff_accounts ON staff_accounts.id = staff_id ORDER BY section`,
  );
}

/** A later edit of the same section keeps the first `baseValue`. */
export async function upsertSettingsEdit(transaction, { section, baseValue, staffId, editedAt }) {
  await queryRows(
    transaction,
    `INSERT INTO settings_edits (section, base_value, staff_id, edited_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (section) DO UPDATE SET staff_id = $3, edited_at = $4`,
    [section, JSON.stringify(baseValue), staffId, editedAt],
  );
}

export async function deleteSettingsEdits(transaction, sections) {
  await queryRows(transaction, 'DELETE FROM settings_edits WHERE section = ANY($1)', [sections]);
}
