import { queryRow, queryRows } from '../database/query.js';
import { buildEventsExpression } from '../statusEvents/queries.js';

const SEARCH_CONDITION = `(request.number = upper($1)
  OR request.user_id = (SELECT id FROM users WHERE email = $1::citext))`;

/**
 * Returns the queries that quotes, lease requests and service forms share.
 * `table` has id, number, user_id, status and created_at. In `columns` and `joins` its alias is `request`.
 */
export function createRequestQueries({ table, columns, joins = '' }) {
  const source = `${table} AS request ${joins}`;
  const requestColumns = `request.id, request.number, request.user_id AS "userId", request.status,
    request.created_at AS "createdAt", ${buildEventsExpression('request.id')} AS events, ${columns}`;
  const selectRequests = `SELECT ${requestColumns} FROM ${source}`;
  const buildCursorCondition = (comparison) => `($2::uuid IS NULL
    OR (request.created_at, request.id) ${comparison} (SELECT created_at, id FROM ${table} WHERE id = $2))`;

  return {
    /** Returns the request as the API presents it, whoever owns it. */
    findRequest: (database, id) => queryRow(database, `${selectRequests} WHERE request.id = $1`, [id]),

    lockRequest: (transaction, id) =>
      queryRow(transaction, `SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]),

    listUserRequests: (database, userId, { status, cursor, limit }) =>
      queryRows(
        database,
        `${selectRequests}
         WHERE request.user_id = $1 AND coalesce(request.status = $4, true) AND ${buildCursorCondition('<')}
         ORDER BY request.created_at DESC, request.id DESC LIMIT $3`,
        [userId, cursor, limit + 1, status],
      ),

    /** Lists the requests in `status`, or those whose number or customer's email address is `q`. */
    listStaffRequests: (database, { status, q, isOldestFirst, cursor, limit }) => {
      const [comparison, direction] = isOldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
      return queryRows(
        database,
        `SELECT ${requestColumns}, users.name AS "customerName", users.company
         FROM ${source} JOIN users ON users.id = request.user_id
         WHERE ${q ? SEARCH_CONDITION : 'request.status = $1'} AND ${buildCursorCondition(comparison)}
         ORDER BY request.created_at ${direction}, request.id ${direction} LIMIT $3`,
        [q || status, cursor, limit + 1],
      );
    },

    async countRequests(database, statuses) {
      const { count } = await queryRow(database, `SELECT count(*) FROM ${table} WHERE status = ANY($1)`, [
        statuses,
      ]);
      return count;
    },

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
