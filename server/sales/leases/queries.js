import { ORDER_LINES_EXPRESSION } from '../../orders/lines/queries.js';
import { queryRow } from '../../platform/database/query.js';
import { createRequestQueries } from '../customerRequests/queries.js';

export const leaseQueries = createRequestQueries({
  table: 'lease_requests',
  parent: { table: 'orders', idColumn: 'order_id' },
  linesExpression: `${ORDER_LINES_EXPRESSION}::jsonb`,
  joins: 'JOIN orders ON orders.id = order_id',
  columns: `coalesce(quote_id, order_id) AS "sourceRef", quote_id AS "quoteId", order_id AS "orderId",
    orders.number AS "orderNumber", total_pence AS "totalPence", term_months AS "termMonths",
    business_name AS "businessName", company_number AS "companyNumber", years_trading AS "yearsTrading",
    request.status = 'withdrawn' AND (
      SELECT bool_or(status = 'approved') FROM status_events WHERE resource_id = request.id
    ) AS "isCancelled"`,
});

export function findOrderLease(database, orderId) {
  return queryRow(database, 'SELECT id FROM lease_requests WHERE order_id = $1', [orderId]);
}

export async function insertLease(transaction, lease) {
  const { id, userId, status, orderId, termMonths, businessName, companyNumber, yearsTrading, createdAt } =
    lease;
  await queryRow(
    transaction,
    `INSERT INTO lease_requests
       (id, user_id, status, order_id, term_months, business_name, company_number, years_trading, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, userId, status, orderId, termMonths, businessName, companyNumber, yearsTrading, createdAt],
  );
}
