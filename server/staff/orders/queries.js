import { queryRow, queryRows } from '../../platform/database/query.js';
import { IS_ON_ACCOUNT } from '../../orders/conditions.js';
import { ORDER_LINES_EXPRESSION } from '../../orders/lines/queries.js';
import { buildPageClause } from '../../platform/database/keysetPage.js';

const SUMMARY_SELECT = `SELECT orders.id, number, status, payment_method AS "paymentMethod", po_number AS "poNumber",
    ${ORDER_LINES_EXPRESSION} AS lines, fulfilment, depot ->> 'name' AS "depotName", delivery_address ->> 'postcode' AS postcode,
    total_pence AS "totalPence", orders.created_at AS "createdAt",
    (SELECT coalesce(company, name) FROM users WHERE id = user_id) AS "customerName"
  FROM orders`;

const WORK_LIST_CONDITIONS = {
  toPrepare: `status = 'paid'`,
  toInvoice: `status = 'pending' AND ${IS_ON_ACCOUNT}`,
  processing: `status = 'processing'`,
  readyToCollect: `status = 'readyToCollect'`,
  dispatched: `status = 'dispatched'`,
};

const PAGE = { table: 'orders', cursor: '$1', limit: '$2' };
const OLDEST_FIRST_PAGE = buildPageClause({ ...PAGE, isOldestFirst: true });
const NEWEST_FIRST_PAGE = buildPageClause(PAGE);

/** A work list is oldest first. Any other `list` is every order, newest first. */
export function listOrderSummaries(database, { list, cursor, limit }) {
  const condition = WORK_LIST_CONDITIONS[list];
  const page = condition ? `${condition} AND ${OLDEST_FIRST_PAGE}` : NEWEST_FIRST_PAGE;
  return queryRows(database, `${SUMMARY_SELECT} WHERE ${page}`, [cursor, limit + 1]);
}

/** Matches a whole order, invoice or credit note number, or part of a PO number, customer name or email address. */
export async function searchOrderSummaries(database, { q, cursor, limit }) {
  // Not prepared: the best plan depends on how selective `q` is.
  // The subquery hides the pattern from the planner, which would scan every user for a long one.
  const { rows } = await database.query(
    `${SUMMARY_SELECT} WHERE id IN (
       SELECT id FROM orders WHERE number IN ($3, 'HH-' || $3)
       UNION ALL SELECT order_id FROM invoices WHERE number = $3
       UNION ALL (SELECT id FROM orders WHERE po_number ILIKE $4 AND ${NEWEST_FIRST_PAGE})
       UNION ALL (SELECT id FROM orders WHERE user_id IN (
         SELECT id FROM users WHERE name || ' ' || coalesce(company, '') || ' ' || email::text ILIKE (SELECT $4)
       ) AND ${NEWEST_FIRST_PAGE})
     ) AND ${NEWEST_FIRST_PAGE}`,
    [cursor, limit + 1, q.toUpperCase(), `%${q.replace(/[\\%_]/g, '\\$&')}%`],
  );
  return rows;
}

/** Returns the length of each work list, counting no further than 1,000. */
export function countWorkLists(database) {
  const columns = Object.entries(WORK_LIST_CONDITIONS).map(
    ([list, condition]) =>
      `(SELECT count(*) FROM (SELECT FROM orders WHERE ${condition} LIMIT 1000) AS list) AS "${list}"`,
  );
  return queryRow(database, `SELECT ${columns.join(', ')}`);
}

export function listOrderServiceForms(database, orderId) {
  return queryRows(
    database,
    'SELECT id, number, kind FROM service_forms WHERE order_id = $1 ORDER BY created_at',
    [orderId],
  );
}
