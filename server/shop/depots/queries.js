import { queryRow, queryRows } from '../../platform/database/query.js';

export const DEPOT_COLUMNS = 'id, name, line1, town, postcode, lat, lng, opening_hours AS "openingHours"';

export function listDepots(database) {
  return queryRows(database, `SELECT ${DEPOT_COLUMNS} FROM depots ORDER BY name`);
}

export function findDepot(database, depotId) {
  return queryRow(database, `SELECT ${DEPOT_COLUMNS} FROM depots WHERE id = $1`, [depotId]);
}

export async function upsertDepots(database, depots) {
  await queryRow(
    database,
    `INSERT INTO depots (id, name, line1, town, postcode, lat, lng, opening_hours)
     SELECT * FROM jsonb_to_recordset($1) AS depot
       (id text, name text, line1 text, town text, postcode text, lat float8, lng float8, "openingHours" text[])
     ON CONFLICT (id) DO UPDATE SET (name, line1, town, postcode, lat, lng, opening_hours) = (
       excluded.name, excluded.line1, excluded.town, excluded.postcode, excluded.lat, excluded.lng,
       excluded.opening_hours)`,
    [JSON.stringify(depots)],
  );
}

/** Deletes each depot that is not in `depots`, and returns their ids. */
export async function deleteUnlistedDepots(transaction, depots) {
  const rows = await queryRows(transaction, 'DELETE FROM depots WHERE id <> ALL($1) RETURNING id', [
    depots.map(({ id }) => id),
  ]);
  return rows.map(({ id }) => id);
}
