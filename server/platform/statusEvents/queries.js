import { queryRows } from '../database/query.js';

export const INSERT_STATUS_EVENT =
  'INSERT INTO status_events (resource_id, status, note, staff_id, created_at) VALUES ($1, $2, $3, $4, $5)';

/** Returns an SQL expression for the customer's timeline, oldest first, of the resource in `idColumn`. */
export function buildEventsExpression(idColumn) {
  return `(SELECT json_agg(json_build_object('status', status_events.status, 'note', status_events.note,
             'createdAt', status_events.created_at) ORDER BY status_events.id)
           FROM status_events WHERE resource_id = ${idColumn})`;
}

export async function insertStatusEvent(database, { resourceId, status, note, staffId, createdAt }) {
  await queryRows(database, INSERT_STATUS_EVENT, [resourceId, status, note, staffId, createdAt]);
}

/** Returns the resource's events, oldest first, with the name of the staff member who caused each. */
export function listStaffEvents(database, resourceId) {
  return queryRows(
    database,
    `SELECT status, note, staff_accounts.name AS "staffName", status_events.created_at AS "createdAt"
     FROM status_events LEFT JOIN staff_accounts ON staff_accounts.id = staff_id
     WHERE resource_id = $1 ORDER BY status_events.id`,
    [resourceId],
  );
}

export async function deleteStatusEvents(database, resources) {
  await queryRows(database, 'DELETE FROM status_events WHERE resource_id = ANY($1)', [
    resources.map(({ id }) => id),
  ]);
}
