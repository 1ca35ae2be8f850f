import { queryRow, queryRows } from '../database/query.js';
import { buildEventsExpression } from '../statusEvents/queries.js';

/**
 * Returns the queries that quotes, lease requests and service forms share.
 * `table` has id, number, user_id, status and created_at. In `columns` and `joins` its alias is `request`.
 */
export function createRequestQueries({ table, columns, joins = '' }) {
  const selectRequests = `SELECT request.id, request.number, request.user_id AS "userId", request.status,
    request.created_at AS "createdAt", ${buildEventsExpression('request.id')} AS events, ${columns}
    FROM ${table} AS request ${joins}`;

  return {
    /** Returns the request as the API presents it, whoever owns it. */
    findRequest: (database, id) => queryRow(database, `${selectRequests} WHERE request.id = $1`, [id]),

    lockRequest: (transaction, id) =>
      queryRow(transaction, `SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]),

    listUserRequests: (database, userId, { status, cursor, limit }) =>
      queryRows(
        database,
        `${selectRequests}
         WHERE request.user_id = $1 AND ($2::text IS NULL OR request.status = $2) AND ($3::uuid IS NULL
           OR (request.created_at, request.id) < (SELECT created_at, id FROM ${table} WHERE id = $3))
         ORDER BY request.created_at DESC, request.id DESC LIMIT $4`,
        [userId, status, cursor, limit + 1],
      ),

    updateStatus: (transaction, id, status) =>
      queryRow(transaction, `UPDATE ${table} SET status = $2 WHERE id = $1`, [id, status]),

    deleteUserRequests: (transaction, userId) =>
      queryRow(
        transaction,
        `WITH deleted AS (DELETE FROM ${table} WHERE user_id = $1 RETURNING id)
         DELETE FROM status_events WHERE resource_id IN (SELECT id FROM deleted)`,
        [userId],
      ),
  };
}
