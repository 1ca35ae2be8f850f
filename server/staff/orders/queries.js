import { HOLDING_REVIEWS_SOURCE, IS_ON_ACCOUNT, IS_UNPAID_ON_ACCOUNT } from '../../orders/conditions.js';
import { UNCREDITED_PENCE_EXPRESSION } from '../../orders/invoices/queries.js';
import { buildPageClause } from '../../platform/database/keysetPage.js';
import { queryRow, queryRows } from '../../platform/database/query.js';

const SUMMARY_COLUMNS = `orders.id, number, status, is_lost AS "isLost", payment_method AS "paymentMethod",
  po_number AS "poNumber", buyer ->> 'name' AS "customerName", fulfilment, depot ->> 'name' AS "depotName",
  delivery_address ->> 'postcode' AS postcode, requested_delivery_date AS "requestedDeliveryDate",
  total_pence AS "totalPence", ${UNCREDITED_PENCE_EXPRESSION} AS "uncreditedPence", orders.created_at AS "createdAt",
  (SELECT json_agg(json_build_object('qty', quantity - removed_quantity, 'title', title) ORDER BY line_index)
   FROM order_lines WHERE order_id = orders.id AND quantity > removed_quantity) AS lines,
  (SELECT json_build_object('number', invoices.number, 'issuedAt', issued_at) FROM invoices
   WHERE order_id = orders.id AND kind = 'invoice') AS invoice,
  (SELECT count(*) > 0 FROM ${HOLDING_REVIEWS_SOURCE} AND order_id = orders.id) AS "hasHoldingReview",
  (SELECT count(*) > 0 FROM stock_shortfalls WHERE order_id = orders.id) AS "isAwaitingStock"`;

const WORK_LIST_CONDITIONS = {
  toPrepare: `status = 'paid'`,
  toInvoice: `status = 'pending' AND ${IS_ON_ACCOUNT}`,
  processing: `status = 'processing'`,
  readyToCollect: `status = 'readyToCollect'`,
  dispatched: `status = 'dispatched'`,
  unpaid: IS_UNPAID_ON_ACCOUNT,
};

const PAGE = { table: 'orders', cursor: '$1', limit: '$2' };
const OLDEST_FIRST_PAGE = buildPageClause({ ...PAGE, isOldestFirst: true });
const NEWEST_FIRST_PAGE = buildPageClause(PAGE);

/** Text shorter than a trigram can use the index only as the start of a word. */
const TEXT_PATTERN = `CASE WHEN length(normalize_order_text($3)) < 3 THEN '% ' ELSE '%' END
  || nullif(normalize_order_text($4), '') || '%'`;

/** Each has an index with the same expression. $3 is the search text, and $4 is that text escaped for LIKE. */
const SEARCH_CONDITIONS = [
  `number IN (upper($3), 'HH-' || $3)`,
  'id IN (SELECT order_id FROM invoices WHERE number = upper($3))',
  `normalize_order_text(
     ' ' || (buyer ->> 'name') || ' ' || coalesce(po_number, '') || ' ' || coalesce(customer_reference, '')
   ) LIKE ${TEXT_PATTERN}`,
  // The subquery hides the pattern from the planner, which would scan every user for a long one.
  `user_id IN (SELECT id FROM users
     WHERE normalize_order_text(' ' || name || ' ' || coalesce(company, '') || ' ' || email::text)
       LIKE (SELECT ${TEXT_PATTERN}))`,
  `id IN (SELECT order_id FROM order_lines WHERE upper(sku) LIKE upper($4) || '%')`,
  `id IN (SELECT order_id FROM order_lines
     WHERE lower(jsonb_path_query_array(components, '$[*].sku')::text)::jsonb ? lower($3))`,
];

const ADDRESS_CONDITION = `list_address_keys(delivery_address) || list_address_keys(billing_address)
  && ARRAY[upper(replace($3, ' ', '')), normalize_phone_number($3)]`;
const MAX_RARE_MATCH_COUNT = 200;

const buildPageQuery = (condition) => `(SELECT id FROM orders WHERE ${condition} AND ${NEWEST_FIRST_PAGE})`;

// Only an address that proves common is sought by date. The planner takes any to be common, and would read every order.
const ADDRESS_MATCHES = `(WITH matches AS MATERIALIZED (SELECT id FROM orders WHERE ${ADDRESS_CONDITION})
  (SELECT id FROM matches LIMIT ${MAX_RARE_MATCH_COUNT}) UNION ALL
  ${buildPageQuery(`EXISTS (SELECT FROM matches OFFSET ${MAX_RARE_MATCH_COUNT}) AND ${ADDRESS_CONDITION}`)})`;

const SEARCH_MATCHES = [...SEARCH_CONDITIONS.map(buildPageQuery), ADDRESS_MATCHES].join(' UNION ALL ');

/** A work list is oldest first. Any other `list` is every order, newest first. */
export function listOrderSummaries(database, { list, cursor, limit }) {
  const condition = WORK_LIST_CONDITIONS[list];
  const page = condition ? `${condition} AND ${OLDEST_FIRST_PAGE}` : NEWEST_FIRST_PAGE;
  return queryRows(database, `SELECT ${SUMMARY_COLUMNS} FROM orders WHERE ${page}`, [cursor, limit + 1]);
}

/** Lists the orders that satisfy ADDRESS_CONDITION or any of SEARCH_CONDITIONS for `q`, newest first. */
export async function searchOrderSummaries(database, { q, cursor, limit }) {
  // Not prepared: the best plan depends on how selective `q` is.
  const { rows } = await database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM orders WHERE id = ANY(ARRAY(${SEARCH_MATCHES})) AND ${NEWEST_FIRST_PAGE}`,
    [cursor, limit + 1, q, q.replace(/[\\%_]/g, '\\$&')],
  );
  return rows;
}

/** Returns the length of each of the work `lists`, counting no further than 1,000. */
export function countWorkLists(database, lists = Object.keys(WORK_LIST_CONDITIONS)) {
  const columns = lists.map(
    (list) =>
      `(SELECT count(*) FROM (SELECT FROM orders WHERE ${WORK_LIST_CONDITIONS[list]} LIMIT 1000) AS list) AS "${list}"`,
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
