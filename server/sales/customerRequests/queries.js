import { buildPageClause } from '../../platform/database/keysetPage.js';
import { queryRow, queryRows } from '../../platform/database/query.js';
import { buildEventsExpression, deleteStatusEvents } from '../../platform/statusEvents/queries.js';

// Counting stops here, so that a long backlog does not slow every staff page.
const MAX_REQUEST_COUNT = 1000;

const MAX_SUMMARY_LINES = 10;

const SEARCH_CONDITION = `(request.number = upper($1)
  OR request.user_id = (SELECT id FROM users WHERE email = $1::citext AND deleted_at IS NULL))`;

export async function isAccountDeleted(database, userId) {
  return Boolean(
    await queryRow(database, 'SELECT FROM users WHERE id = $1 AND deleted_at IS NOT NULL', [userId]),
  );
}

function buildLineColumns(linesExpression, lastIndex) {
  if (!linesExpression) return '';
  return `, jsonb_path_query_array(${linesExpression}, '$[0 to ${lastIndex}]') AS lines,
    jsonb_array_length(${linesExpression}) AS "lineCount"`;
}

/**
 * Returns the queries that every request type shares.
 * - `table` has id, number, user_id, status and created_at. In `columns` and `joins` its alias is `request`.
 * - The optional `linesExpression` is a jsonb array, of which a list holds only the first `MAX_SUMMARY_LINES`.
 * - The optional `parent`, a `{ table, idColumn }`, names the row whose lock guards a request in place of its own.
 */
export function createRequestQueries({ table, columns, joins = '', linesExpression, parent }) {
  const page = { table, alias: 'request', cursor: '$2', limit: '$3' };
  const source = `${table} AS request ${joins}`;
  const requestColumns = `request.id, request.number, request.user_id AS "userId", request.status,
    request.created_at AS "createdAt", ${buildEventsExpression('request.id')} AS events, ${columns}`;
  const summaryColumns = requestColumns + buildLineColumns(linesExpression, MAX_SUMMARY_LINES - 1);
  const selectRequests = `SELECT ${requestColumns}${buildLineColumns(linesExpression, 'last')} FROM ${source}`;
  const lockedRow = parent
    ? `${parent.table} WHERE id = (SELECT ${parent.idColumn} FROM ${table} WHERE id = $1)`
    : `${table} WHERE id = $1`;

  return {
    selectRequests,

    /** Returns the request as the API presents it, whoever owns it. */
    findRequest: (database, id) => queryRow(database, `${selectRequests} WHERE request.id = $1`, [id]),

    lockRequest: (transaction, id) =>
      queryRow(transaction, `SELECT FROM ${lockedRow} FOR NO KEY UPDATE`, [id]),

    /** Returns `{ isDeleted, requestCount }`, which counts the account's requests in `status`. */
    getAccountState: (database, userId, status) =>
      queryRow(
        database,
        `SELECT deleted_at IS NOT NULL AS "isDeleted",
           (SELECT count(*) FROM ${table} WHERE user_id = $1 AND status = $2) AS "requestCount"
         FROM users WHERE id = $1`,
        [userId, status],
      ),

    listUserRequestIds: (database, userId, statuses) =>
      queryRows(database, `SELECT id FROM ${table} WHERE user_id = $1 AND status = ANY($2)`, [
        userId,
        statuses,
      ]),

    listUserRequests: (database, userId, { status, cursor, limit }) =>
      queryRows(
        database,
        `SELECT ${summaryColumns} FROM ${source}
         WHERE request.user_id = $1 AND coalesce(request.status = $4, true)
           AND ${buildPageClause({ ...page, scope: 'user_id = $1' })}`,
        [userId, cursor, limit + 1, status],
      ),

    /** Lists the requests in `status`, or those whose number or customer's email address is `q`. */
    listStaffRequests: (database, { status, q, isOldestFirst, cursor, limit }) =>
      queryRows(
        database,
        `SELECT ${summaryColumns}, users.name AS "customerName", users.company
         FROM ${source} JOIN users ON users.id = request.user_id
         WHERE ${q ? SEARCH_CONDITION : 'request.status = $1'} AND ${buildPageClause({ ...page, isOldestFirst })}`,
        [q || status, cursor, limit + 1],
      ),

    /** Returns an object that maps each of `statuses` to its number of requests. */
    async countRequestsByStatus(database, statuses) {
      const { counts } = await queryRow(
        database,
        `SELECT json_object_agg(counted_status, (
           SELECT count(*) FROM (SELECT FROM ${table} WHERE status = counted_status ORDER BY created_at LIMIT $2) AS matched
         )) AS counts FROM unnest($1::text[]) AS counted_status`,
        [statuses, MAX_REQUEST_COUNT],
      );
      return counts;
    },

    updateStatus: (transaction, id, status) =>
      queryRow(transaction, `UPDATE ${table} SET status = $2 WHERE id = $1`, [id, status]),

    async deleteUserRequests(transaction, userId) {
      const requests = await queryRows(transaction, `DELETE FROM ${table} WHERE user_id = $1 RETURNING id`, [
        userId,
      ]);
      await deleteStatusEvents(transaction, requests);
    },
  };
}
